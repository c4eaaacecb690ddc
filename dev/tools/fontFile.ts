import { readFileSync } from 'node:fs';

import kebabCase from 'lodash/kebabCase';

import type { FontName } from '../../mobile/src/pages/page';

/** A page font's file, for scripts and tests, which run from the project's root. */
export function fontFile(name: FontName): Buffer {
  const [family, weight] = name.split('_');
  return readFileSync(`node_modules/@expo-google-fonts/${kebabCase(family)}/${weight}/${name}.ttf`);
}
