import type { Clue, RiderClue } from '../models/clue';
import type { QueuedWrite } from '../models/queued-write';
import { addTo } from '../utils/collections';
import { snapToCompass } from '../utils/geometry';

/** A clue as a volunteer sees it. One from the rider's cache has none of the optional fields. */
export type ListedClue = RiderClue &
  Partial<Pick<Clue, 'authorId' | 'rejectReason' | 'stopMove' | 'updatedAt'>> & { unsent?: boolean };

/** The clues as they will be once these waiting writes have gone out. */
export function withWritesApplied(clues: ListedClue[], waiting: QueuedWrite[]): ListedClue[] {
  const unsent = { status: 'pending', rejectReason: null, unsent: true } as const;
  return waiting.reduce((list, { write, authorId }): ListedClue[] => {
    switch (write.type) {
      case 'add':
        return [...list.filter(({ id }) => id !== write.clue.id), { ...write.clue, ...unsent, authorId }];
      case 'edit':
        return list.map((clue) =>
          clue.id === write.clueId ? { ...clue, ...write.content, ...unsent } : clue,
        );
      case 'delete':
        return list.filter(({ id }) => id !== write.clueId);
      default:
        return list;
    }
  }, clues);
}

export interface DirectionGroup<C> {
  bearingDeg: number;
  clues: C[];
}

/** Clockwise from north, and in walking order within each direction. */
export function groupByDirection<C extends RiderClue>(clues: C[]): DirectionGroup<C>[] {
  const bearings = [...new Set(clues.map((clue) => snapToCompass(clue.approachBearingDeg)))];
  return bearings
    .sort((a, b) => a - b)
    .map((bearingDeg) => ({
      bearingDeg,
      clues: clues
        .filter((clue) => snapToCompass(clue.approachBearingDeg) === bearingDeg)
        .sort((a, b) => b.distanceFromSignFt - a.distanceFromSignFt),
    }));
}

/** Stops stay in the order that they first appear. */
export function groupByStopAndDirection<C extends Clue>(clues: C[]): DirectionGroup<C>[] {
  const byStop = new Map<string, C[]>();
  for (const clue of clues) addTo(byStop, clue.stopId, clue);
  return [...byStop.values()].flatMap(groupByDirection);
}
