import { type AlertMatch, alertsAt, withoutRepeats } from '../alerts';
import { type BusAlert, isSameRoute, type RouteDirection } from '../models/realtime';
import type { Stop, StopRoute } from '../models/stop';
import { asSentence, joinSentences, type Translate } from './sentences';
import { routeWay } from './stop-words';

export interface StopWarning extends Pick<AlertMatch, 'kind' | 'routes'> {
  /** Changes when what the alert means for this stop does. */
  id: string;
  /** Our own short sentence, which claims only what the feed proves. */
  lead: string;
  /** The agency's words. */
  detail: string;
  /** Both, or the agency's words alone where they open with the same news. */
  text: string;
}

/** "14", or "14 outbound" where the stop's other direction is not affected. */
function routeNames(affected: StopRoute[], stop: Stop): string[] {
  const names = affected.map((route) => {
    const isOneWay = stop.routes.some(
      (other) => other.routeId === route.routeId && !affected.includes(other),
    );
    return isOneWay ? routeWay(route) : route.routeName;
  });
  return [...new Set(names)];
}

function leadWords(t: Translate, { alert, namesStop, routes }: AlertMatch, stop: Stop): string {
  if (namesStop && routes.length === stop.routes.length) return t(`alert.wholeStop.${alert.effect}`);
  const names = routeNames(routes, stop);
  return t(`alert.${namesStop ? 'someRoutes' : 'wholeRoute'}.${alert.effect}`, {
    count: names.length,
    routes: names.join(', '),
  });
}

const wordsOf = (text: string): string[] => text.toLowerCase().replace(/s\b/g, '').match(/\w+/g) ?? [];

/** Whether the first sentence of `text` has every word of `lead`, so that saying both would repeat it. */
function opensWith(text: string, lead: string): boolean {
  const opening = wordsOf(text.split('. ')[0]!);
  return wordsOf(lead).every((word) => opening.includes(word));
}

/** All that a rider should hear before waiting at a stop, most serious first. */
export function warningsAt(
  t: Translate,
  stop: Stop & { removed?: boolean },
  alerts: BusAlert[],
  nowMs: number,
): StopWarning[] {
  if (stop.removed) {
    const [lead, detail] = [t('alert.removed'), t('alert.removedDetail')];
    return [{ id: 'removed', kind: 'closed', routes: stop.routes, lead, detail, text: `${lead} ${detail}` }];
  }
  return withoutRepeats(alertsAt(stop, alerts, nowMs)).map((match) => {
    const { alert, kind, routes } = match;
    const lead = leadWords(t, match, stop);
    const detail = alert.text && asSentence(alert.text).replace(lead, '').trim();
    const text = joinSentences([!opensWith(detail, lead) && lead, detail]);
    return { id: `${alert.id} ${lead}`, kind, routes, lead, detail, text };
  });
}

/** Whether the stop may be the wrong place to wait. A notice neither marks rows nor asks before guidance. */
export const isAboutStop = ({ kind }: StopWarning): boolean => kind !== 'notice';

/** The warnings about the stop that bear on one of its routes. */
export const warningsFor = (route: RouteDirection, warnings: StopWarning[]): StopWarning[] =>
  warnings.filter((warning) => isAboutStop(warning) && warning.routes.some((r) => isSameRoute(r, route)));

export const isClosedFor = (route: RouteDirection, warnings: StopWarning[]): boolean =>
  warningsFor(route, warnings).some(({ kind }) => kind === 'closed');

/** What a row opens with; empty when nothing is wrong. */
export const rowLead = (warnings: StopWarning[]): string =>
  joinSentences([...new Set(warnings.filter(isAboutStop).map(({ lead }) => lead))]);
