import { createContext, useContext } from 'react';

import { DARK, LIGHT, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return useScheme() === 'dark' ? DARK : LIGHT;
}

/** Turns a style factory into a hook. Each sheet is made once a theme, when it is first drawn. */
export function themedStyles<Styles>(create: (palette: Palette) => Styles): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? create(palette);
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
