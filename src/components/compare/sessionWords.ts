import type { SessionFacts } from '../../domain/analysis/loggedLap';
import { hasClock } from '../../domain/importing/madeUpStart';
import { joinFacts } from '../../domain/names';
import type { Strings } from '../../i18n';

export function whenDriven(session: SessionFacts, { common }: Strings): string {
  const date = common.date(session.date);
  return hasClock(session) ? `${date} ${common.time(session.startedAt)}` : date;
}

export function howTimed(
  { source, rateHz, conditions }: SessionFacts,
  { common }: Strings,
): string {
  const timing = common.timedWith(common.sources[source], rateHz);
  return joinFacts(timing, conditions && common.conditions[conditions]);
}
