import type { ByteSource } from '../../domain/byteSource';
import type { Checkpoint } from '../../domain/longJob';
import { codeAt, nullIfDamaged, viewOf } from '../mp4/fields';
import { dataBytesAt, ITEM_HEADER_BYTES } from './items';
import { parsePayload, type Payload } from './payload';

const WINDOW_BYTES = 512 * 1024;
const LARGEST_PAYLOAD_BYTES = 128 * 1024;
/** Payloads come a second apart, and no camera writes this much picture in a second. */
const LONGEST_SEARCH_BYTES = 64 * 1024 * 1024;
/** A payload opens with a `DEVC` header and then the key `DVID`. */
const OPENING_BYTES = 12;
const LETTER_D = 0x44;
const LETTER_E = 0x45;

function* openingsIn(bytes: Uint8Array): Generator<{ at: number; length: number }> {
  const view = viewOf(bytes);
  const lastAt = bytes.length - OPENING_BYTES;
  for (let at = 0; at >= 0 && at <= lastAt; at = bytes.indexOf(LETTER_D, at + 1)) {
    if (bytes[at + 1] !== LETTER_E) continue;
    if (codeAt(view, at) !== 'DEVC' || codeAt(view, at + 8) !== 'DVID') continue;
    yield { at, length: ITEM_HEADER_BYTES + dataBytesAt(view, at) };
  }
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
  const read = (offset: number, length: number): Promise<Uint8Array> =>
    file.read(offset, Math.min(length, file.size - offset));
  let lastPayloadEnd = 0;
  for (let windowAt = 0; windowAt < file.size; windowAt += WINDOW_BYTES) {
    if (windowAt - lastPayloadEnd > LONGEST_SEARCH_BYTES) return;
    await checkpoint(windowAt / file.size);
    for (const { at, length } of openingsIn(await read(windowAt, WINDOW_BYTES + OPENING_BYTES))) {
      const offset = windowAt + at;
      if (offset < lastPayloadEnd || length > LARGEST_PAYLOAD_BYTES) continue;
      await checkpoint(offset / file.size);
      const content = viewOf(await read(offset, length));
      const payload = nullIfDamaged(() => parsePayload(content));
      if (payload) visit(payload);
      lastPayloadEnd = offset + length;
    }
  }
}
