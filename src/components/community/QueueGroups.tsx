import { Fragment, type ReactElement, type ReactNode } from 'react';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { groupByStopAndDirection } from '@/core/clues/clue-lists';
import { streetHandWords } from '@/core/clues/review-words';
import { orderClues } from '@/core/guidance/clues/order';
import type { QueuedClue } from '@/core/models/moderation';
import { METERS_PER_FOOT } from '@/core/utils/geometry';
import { distanceWords } from '@/core/wording/measures';
import { namedStop, walkingWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

interface Props {
  clues: QueuedClue[];
  /** Draws a waiting clue. `index` counts through all the groups. */
  children: (clue: QueuedClue, index: number) => ReactNode;
}

/** Waiting clues by stop and direction, each group after what riders already hear when walking that way. */
export function QueueGroups({ clues, children }: Props): ReactElement[] {
  const units = useSettings((settings) => settings.units);
  const groups = groupByStopAndDirection(clues);
  const ids = groups.flatMap((group) => group.clues.map((clue) => clue.id));

  return groups.map(({ bearingDeg, clues: waiting }) => {
    const { stop } = waiting[0]!;
    const hand = streetHandWords(t, stop, bearingDeg);
    const list = orderClues(stop.clues, bearingDeg);
    const approved = list.matched ? list.clues.filter((clue) => !ids.includes(clue.id)) : [];
    return (
      <Fragment key={`${stop.id} ${bearingDeg}`}>
        <Heading level={3} className="mt-3">
          {t('moderation.where', { walking: walkingWords(t, bearingDeg), stop: namedStop(t, stop) })}
        </Heading>
        {hand && <Text>{hand}</Text>}
        {approved.map(({ id, text, distanceFromSignFt }) => (
          <Text key={id} variant="detail">
            {t(distanceFromSignFt ? 'moderation.approvedBefore' : 'moderation.approvedAtSign', {
              distance: distanceWords(t, distanceFromSignFt * METERS_PER_FOOT, units),
              text,
            })}
          </Text>
        ))}
        {waiting.map((clue) => children(clue, ids.indexOf(clue.id)))}
      </Fragment>
    );
  });
}
