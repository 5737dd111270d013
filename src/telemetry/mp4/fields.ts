import { ImportRefusal } from '../../domain/importing/importRefusal';

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function bytesOf(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

/** A part of `view`. Like a DataView's own methods, it throws a RangeError outside the view. */
export function partOf(view: DataView, at: number, length = view.byteLength - at): DataView {
  if (at < 0 || length < 0 || at + length > view.byteLength) {
    throw new RangeError('A part lies outside its parent');
  }
  return new DataView(view.buffer, view.byteOffset + at, length);
}

/** Bit operators would wrap at 2 GiB. */
export function uint64At(view: DataView, at: number): number {
  return view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
}

/** A four-character code, such as `moov`. */
export function codeAt(view: DataView, at: number): string {
  const word = view.getUint32(at);
  return String.fromCharCode(word >>> 24, (word >>> 16) & 0xff, (word >>> 8) & 0xff, word & 0xff);
}

export function textOf(view: DataView): string {
  return new TextDecoder().decode(bytesOf(view));
}

/** The bytes from `at` up to the next NUL, or to the end. */
export function upToNul(view: DataView, at: number): DataView {
  const nulAt = bytesOf(view).indexOf(0, at);
  return nulAt < 0 ? partOf(view, at) : partOf(view, at, nulAt - at);
}

/** What `parse` gives, or null when a field that it reads lies outside its bytes. */
export function nullIfDamaged<Parsed>(parse: () => Parsed): Parsed | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** For the parts of a video without which nothing else can be read. */
export function refuseIfDamaged<Parsed extends object>(parse: () => Parsed): Parsed {
  const parsed = nullIfDamaged(parse);
  if (!parsed) throw new ImportRefusal('damagedVideo');
  return parsed;
}
