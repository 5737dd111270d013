import { millisecondsInHour } from 'date-fns/constants';
import type { PromptKind } from '../../domain/liveRecording';

const LONG_RECORDING_MS = 2 * millisecondsInHour;
const LONG_PARKED_MS = 10 * 60_000;
export const FORGOTTEN_MS = 12 * millisecondsInHour;

export interface Prompt {
  /** A prompt is made once. Each spell of parking has an id of its own. */
  id: string;
  kind: PromptKind;
}

interface Circumstances {
  ageMs: number;
  /** These two are GPS times. */
  stillSinceMs: number | null;
  gpsNowMs: number | null;
}

/** Every reason, at this moment, to ask the driver whether to stop. */
export function duePrompts({ ageMs, stillSinceMs, gpsNowMs }: Circumstances): Prompt[] {
  const parkedMs = gpsNowMs === null || stillSinceMs === null ? 0 : gpsNowMs - stillSinceMs;
  const prompts: Prompt[] = [];
  if (ageMs > LONG_RECORDING_MS) prompts.push({ id: 'twoHours', kind: 'twoHours' });
  if (parkedMs >= LONG_PARKED_MS) prompts.push({ id: `parked-${stillSinceMs}`, kind: 'parked' });
  return prompts;
}
