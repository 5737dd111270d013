import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Palette, palettes } from '../../src/theme/colors';

function colorVariables(palette: Palette): string {
  const variables = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${variables.join(' ')} }`;
}

function stylesheet(name: string): string {
  // A browser drops carriage returns before it checks the hash.
  return readFileSync(join(__dirname, name), 'utf8').replaceAll('\r', '');
}

export const STYLES = `
${colorVariables(palettes.dark)}
@media (prefers-color-scheme: light) { ${colorVariables(palettes.light)} }
${stylesheet('page.css')}
${stylesheet('stats.css')}`;

/** Lets the content security policy allow these styles and no others. */
export const STYLES_HASH = `'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`;
