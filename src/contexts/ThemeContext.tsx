import { createContext, useContext } from 'react';
import { palettes, type ColorScheme, type Palette } from '../theme';

export const ThemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ThemeContext);
  return { scheme, colors: palettes[scheme] };
}
