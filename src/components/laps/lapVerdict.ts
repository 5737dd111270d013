import type { Lap } from '../../domain/rows';
import type { Strings } from '../../i18n';

/** Why a lap doesn't count, or that it counts despite a reason. Null for an ordinary lap. */
export function verdictOf(
  { valid, invalidReason }: Pick<Lap, 'valid' | 'invalidReason'>,
  { common, session }: Strings,
): string | null {
  if (!invalidReason) return valid ? null : session.markedInvalid;
  const reason = common.invalidReasons[invalidReason];
  return valid ? session.countedDespite(reason) : reason;
}
