import { nameKey } from '../names';

/** Text as it is matched against known words: without case, width or accents. */
export function plainText(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
