import type { ByteSource } from '../../domain/byteSource';
import type { Checkpoint } from '../../domain/longJob';
import { codeAt, nullIfDamaged, viewOf } from '../mp4/fields';
import { dataBytesAt, ITEM_HEADER_BYTES } from './items';
import { parsePayload, type Payload } from './payload';

const SEARCH_BYTES = 512 * 1024;
/** Twice what the fastest camera writes between two payloads. */
const LONGEST_SEARCH_BYTES = 64 * 1024 * 1024;
/** A payload opens with a `DEVC` header and then the key `DVID`. */
const OPENING_BYTES = 12;
const LETTER_D = 0x44;
const LETTER_E = 0x45;

function indexOfOpening(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  const lastAt = bytes.length - OPENING_BYTES;
  for (let at = 0; at >= 0 && at <= lastAt; at = bytes.indexOf(LETTER_D, at + 1)) {
    if (bytes[at + 1] !== LETTER_E) continue;
    if (codeAt(view, at) === 'DEVC' && codeAt(view, at + 8) === 'DVID') return at;
  }
  return -1;
}

/**
 * A camera writes its index last, so a file cut off by a flat battery or an unfinished copy has
 * none. Its payloads are found by searching the whole file.
 */
export async function salvagePayloads(
  file: ByteSource,
  checkpoint: Checkpoint,
  visit: (payload: Payload) => void,
): Promise<void> {
  let at = 0;
  let lastPayloadEnd = 0;
  while (at < file.size && at - lastPayloadEnd < LONGEST_SEARCH_BYTES) {
    await checkpoint(at / file.size);
    const bytes = await file.read(at, Math.min(SEARCH_BYTES, file.size - at));
    const openingAt = indexOfOpening(bytes);
    if (openingAt < 0) {
      at += SEARCH_BYTES - OPENING_BYTES;
      continue;
    }
    at += openingAt;
    const length = ITEM_HEADER_BYTES + dataBytesAt(viewOf(bytes), openingAt);
    const content = viewOf(await file.read(at, Math.min(length, SEARCH_BYTES, file.size - at)));
    const payload = nullIfDamaged(() => parsePayload(content));
    if (payload) visit(payload);
    at += payload ? length : OPENING_BYTES;
    lastPayloadEnd = at;
  }
}
