import type { ByteSource } from '../../domain/byteSource';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { LIMITS } from '../../domain/limits';
import { codeAt, nullIfDamaged, partOf, uint64At, viewOf } from './fields';

const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** Real files have a few dozen boxes side by side at most. */
const MOST_SIBLINGS = 256;

export interface Box {
  type: string;
  content: DataView;
}

interface BoxHeader {
  type: string;
  headerBytes: number;
  contentBytes: number;
}

/** Null unless the box fits in the `room` bytes that its parent has left. */
function headerAt(view: DataView, at: number, room: number): BoxHeader | null {
  const statedSize = view.getUint32(at);
  const isLong = statedSize === 1;
  const headerBytes = isLong ? LONG_HEADER_BYTES : SHORT_HEADER_BYTES;
  // A size of 0 means "to the end".
  const size = isLong ? uint64At(view, at + 8) : statedSize || room;
  if (size < headerBytes || size > room) return null;
  return { type: codeAt(view, at + 4), headerBytes, contentBytes: size - headerBytes };
}

export function childrenOf(parent: DataView): Box[] {
  const children: Box[] = [];
  let at = 0;
  while (at + SHORT_HEADER_BYTES <= parent.byteLength) {
    const header = headerAt(parent, at, parent.byteLength - at);
    if (!header || children.length === MOST_SIBLINGS) throw new ImportRefusal('damagedVideo');
    at += header.headerBytes;
    children.push({ type: header.type, content: partOf(parent, at, header.contentBytes) });
    at += header.contentBytes;
  }
  return children;
}

/** The content of the first box at a path such as `mdia/minf/stbl`. */
export function findBox(parent: DataView, path: string): DataView | undefined {
  let found: DataView | undefined = parent;
  for (const type of path.split('/')) {
    found = found && childrenOf(found).find((box) => box.type === type)?.content;
  }
  return found;
}

export function requireBox(parent: DataView, path: string): DataView {
  const found = findBox(parent, path);
  if (!found) throw new ImportRefusal('damagedVideo');
  return found;
}

/** The file's index, found by hopping from header to header. Null when it has no whole one. */
export async function readMoov(file: ByteSource): Promise<DataView | null> {
  let at = 0;
  for (let hops = 0; hops < MOST_SIBLINGS && at < file.size; hops += 1) {
    const room = file.size - at;
    const head = viewOf(await file.read(at, Math.min(LONG_HEADER_BYTES, room)));
    const header = nullIfDamaged(() => headerAt(head, 0, room));
    if (!header) return null;
    at += header.headerBytes;
    if (header.type === 'moov') {
      if (header.contentBytes > LIMITS.moovBytes) throw new ImportRefusal('indexTooLarge');
      return viewOf(await file.read(at, header.contentBytes));
    }
    at += header.contentBytes;
  }
  return null;
}
