import { lightFormat } from 'date-fns/lightFormat';
import type { Files } from '../../device/files';
import { lineOf } from '../../domain/laps/timingLine';
import { createCheckpoint, type JobOptions } from '../../domain/longJob';
import { writeVbo } from '../../telemetry/vbo/writeVbo';
import { getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { placeOfEvent } from '../logbook/places';
import { loadTrace } from '../logbook/traces';
import { shareFile } from './shareFile';

/** A file name holds 255 bytes, and a character takes up to four. */
const TRACK_NAME_CHARACTERS = 50;

/** Offers a session's trace, with its layout's start/finish line, as a VBO file. */
export async function shareSession(
  reader: Reader,
  files: Files,
  sessionId: string,
  options?: JobOptions,
): Promise<void> {
  const trace = await loadTrace(reader, sessionId);
  if (!trace) throw new Error(`Session ${sessionId} has no trace on this phone.`);
  const session = await getRow(reader, 'sessions', sessionId);
  const event = await getRow(reader, 'events', session.eventId);
  const place = await placeOfEvent(reader, event.id);

  const startedAtMs = Date.parse(session.startedAt);
  const trackName = [...place.trackName].slice(0, TRACK_NAME_CHARACTERS).join('');
  const name = `${event.date} ${lightFormat(startedAtMs, 'HHmm')} ${trackName}.vbo`;
  const checkpoint = createCheckpoint(options);
  await shareFile(files, { name, mimeType: 'application/octet-stream' }, async (write) => {
    for (const text of writeVbo({ trace, startedAtMs, line: lineOf(place) })) {
      await write(new TextEncoder().encode(text));
      await checkpoint(0);
    }
  });
}
