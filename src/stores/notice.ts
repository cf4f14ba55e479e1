import { create } from 'zustand';

import { announcer } from '@/services/speech/announcer';

export interface Notice {
  text: string;
  tone: 'done' | 'problem';
  postedAt: number;
}

/** A notice posted just before leaving a screen, such as "Clue saved", belongs to the next one. */
const CARRIED_OVER_MS = 1000;

/** The latest result of an action. It stays on screen for braille displays and loud streets. */
export const useNotice = create<Notice | null>(() => null);

export const speak = (text: string): void => announcer.say({ text, priority: 'normal', subject: 'status' });

export const showNotice = (text: string, tone: Notice['tone']): void =>
  useNotice.setState({ text, tone, postedAt: Date.now() }, true);

export function notify(text: string, tone: Notice['tone'] = 'done'): void {
  showNotice(text, tone);
  // Only a later result can push a result out unheard, and nothing can push out a problem.
  announcer.say({ text, priority: 'normal', subject: tone === 'problem' ? `problem:${text}` : 'result' });
}

export const dismissNotice = (): void => useNotice.setState(null, true);

export function dismissOldNotice(): void {
  const notice = useNotice.getState();
  if (notice && Date.now() - notice.postedAt > CARRIED_OVER_MS) dismissNotice();
}
