import { type Draft, firstTime, retract, say } from './draft';
import type { Closure, GuidanceNotice } from './types';

export function postNotice(draft: Draft, notice: GuidanceNotice): void {
  const { state } = draft;
  if (!firstTime(draft, notice)) return;
  state.notices = notice === 'screenMustStayOn' ? [notice, ...state.notices] : [...state.notices, notice];
}

export function sayNotice(draft: Draft): void {
  const [notice, ...rest] = draft.state.notices;
  if (!notice) return;
  draft.state.notices = rest;
  say(draft, `notice:${notice}`, 'normal', draft.t(`guidance.notice.${notice}`));
}

/** The short lead interrupts. The agency's long text follows it, where a press can cut in. */
export function sayClosure(draft: Draft, { id, lead, detail }: Closure): void {
  say(draft, `closure:${id}`, 'urgent', lead);
  say(draft, `closure:${id}:detail`, 'normal', detail);
}

/** Says the closures that are new to the rider. */
export function takeClosures(draft: Draft, closures: Closure[]): void {
  const { state } = draft;
  const missingFrom = (others: Closure[]) => (closure: Closure) =>
    !others.some(({ id, lead }) => id === closure.id && lead === closure.lead);
  const lifted = state.closures.filter(missingFrom(closures));
  retract(draft, (subject) => lifted.some(({ id }) => subject === `closure:${id}:detail`));
  for (const closure of closures.filter(missingFrom(state.closures))) sayClosure(draft, closure);
  state.closures = closures;
}
