import { z } from 'zod';

export const ALLERGEN_NAMES = {
  egg: 'Egg',
  dairy: 'Dairy',
  peanut: 'Peanut',
  treeNut: 'Tree nuts',
  wheat: 'Wheat or gluten',
  soy: 'Soy',
  sesame: 'Sesame',
  fish: 'Fish',
  shellfish: 'Shellfish',
  lupin: 'Lupin',
  latex: 'Latex',
} as const;

export type Allergen = keyof typeof ALLERGEN_NAMES;

export const ALLERGENS = Object.keys(ALLERGEN_NAMES) as Allergen[];

export const allergen = z.enum(ALLERGENS);
