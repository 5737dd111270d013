import { codeAt, partOf } from '../mp4/fields';

export const ITEM_HEADER_BYTES = 8;

/** One entry of GoPro's metadata format, GPMF. `DEVC` and `STRM` items hold more items. */
export interface Item {
  key: string;
  typeLetter: string;
  elementBytes: number;
  data: DataView;
}

/** The length of an item's data, without its header or padding. */
export function dataBytesAt(parent: DataView, at: number): number {
  return parent.getUint8(at + 5) * parent.getUint16(at + 6);
}

/** Makes a function that lists the items of a parent that have one of `keys`. */
export function itemFinder(...keys: string[]): (parent: DataView) => Item[] {
  // Most of a payload is other sensors, which are skipped without making a string or a view.
  const wanted = new Set(keys.map(wordOf));
  return (parent) => {
    const items: Item[] = [];
    const lastHeaderAt = parent.byteLength - ITEM_HEADER_BYTES;
    let at = 0;
    while (at <= lastHeaderAt) {
      const dataBytes = dataBytesAt(parent, at);
      if (wanted.has(parent.getInt32(at))) {
        items.push({
          key: codeAt(parent, at),
          typeLetter: String.fromCharCode(parent.getUint8(at + 4)),
          elementBytes: parent.getUint8(at + 5),
          data: partOf(parent, at + ITEM_HEADER_BYTES, dataBytes),
        });
      }
      at += ITEM_HEADER_BYTES + Math.ceil(dataBytes / 4) * 4;
    }
    return items;
  };
}

function wordOf(key: string): number {
  return [...key].reduce((word, letter) => (word << 8) | letter.charCodeAt(0), 0);
}

/** The item's number at `index`, or NaN when the item holds something else. */
export function numberIn({ typeLetter, data }: Item, index = 0): number {
  switch (typeLetter) {
    case 's':
      return data.getInt16(index * 2);
    case 'S':
      return data.getUint16(index * 2);
    case 'l':
      return data.getInt32(index * 4);
    case 'L':
      return data.getUint32(index * 4);
    case 'J':
      return Number(data.getBigUint64(index * 8));
    case 'f':
      return data.getFloat32(index * 4);
    case 'd':
      return data.getFloat64(index * 8);
    default:
      return NaN;
  }
}
