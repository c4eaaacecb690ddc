import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives a stylesheet for the current palette. Each sheet is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheetFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
