import { create } from 'zustand';

import type { Fix } from '@/core/models/position';
import { metersBetween } from '@/core/utils/geometry';
import { isInFront, watchForeground } from '@/services/device/app-state';
import { type LocationAccess, watchAccess } from '@/services/position/position-source';
import { riderPosition } from '@/services/position/sensors';

/** Lists show rounded distances, so smaller changes would only re-render them and re-trigger screen readers. */
const NOTICEABLE_M = 5;
/** After this long with no watch running, the rider could be anywhere. */
const FORGET_AFTER_MS = 60_000;

interface Position {
  /** Null until it has been checked. */
  access: LocationAccess | null;
  /** Kept in memory only. */
  fix: Fix | null;
  watchedUntilMs: number;
}

export const usePosition = create<Position>(() => ({ access: null, fix: null, watchedUntilMs: 0 }));

export async function checkLocationAccess({ ask = false } = {}): Promise<LocationAccess> {
  const access = await riderPosition().access(ask);
  usePosition.setState(access === 'granted' ? { access } : { access, fix: null });
  return access;
}

export function noteFix(fix: Fix): void {
  const last = usePosition.getState().fix;
  const sharper = Math.abs((last?.accuracyM ?? 0) - (fix.accuracyM ?? 0)) >= NOTICEABLE_M;
  const noticeable = !last || sharper || metersBetween(last, fix) >= NOTICEABLE_M;
  usePosition.setState({ fix: noticeable ? fix : last, watchedUntilMs: Date.now() });
}

function watchPosition(
  checkAccess: () => Promise<LocationAccess>,
  onAccessChange = (): void => {},
): () => void {
  const source = riderPosition();
  const cleanups: (() => void)[] = [];
  let active = true;
  if (Date.now() - usePosition.getState().watchedUntilMs > FORGET_AFTER_MS)
    usePosition.setState({ fix: null });

  void checkAccess().then(async (access) => {
    if (!active) return;
    cleanups.push(watchAccess(source, access, onAccessChange));
    if (access !== 'granted') return;
    cleanups.push(source.watchFixes(noteFix));
    const recent = await source.recentFix();
    if (active && recent && !usePosition.getState().fix) noteFix(recent);
  });

  return () => {
    active = false;
    cleanups.forEach((cleanup) => cleanup());
    if (usePosition.getState().fix) usePosition.setState({ watchedUntilMs: Date.now() });
  };
}

/** Gets a fix ready for Home. It asks for nothing and records no refusal, since the rider may not have been asked yet. */
export const warmUpPosition = (): (() => void) => watchPosition(() => riderPosition().access(false));

/** Follows the rider while the app is in front, starting afresh when it returns or when access changes. */
export function followRider(): () => void {
  let stop: (() => void) | undefined;

  function restart(): void {
    stop?.();
    stop = isInFront() ? watchPosition(() => checkLocationAccess({ ask: true }), restart) : undefined;
  }

  restart();
  const stopListening = watchForeground(restart);
  return () => {
    stop?.();
    stopListening();
  };
}
