import type { SessionFacts } from '../../domain/analysis/loggedLap';
import { joinFacts } from '../../domain/names';
import type { Strings } from '../../i18n';

export function whenDriven({ date, startedAt }: SessionFacts, { common }: Strings): string {
  return `${common.date(date)} ${common.time(startedAt)}`;
}

export function howTimed(
  { source, rateHz, conditions }: SessionFacts,
  { common }: Strings,
): string {
  const timing = common.timedWith(common.sources[source], rateHz);
  return joinFacts(timing, conditions && common.conditions[conditions]);
}
