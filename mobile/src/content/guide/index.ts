import type { Article } from '../article';
import { ACCOUNT } from './account';
import { EVERY_DAY } from './everyDay';
import { FOR_FAMILIES } from './forFamilies';
import { PLANNING } from './planning';
import { STARTING } from './starting';

const SHELVES = {
  'Getting started': STARTING,
  'Every day': EVERY_DAY,
  Planning: PLANNING,
  'For families': FOR_FAMILIES,
  'Your records and account': ACCOUNT,
};

/** Words in quotation marks are labels on the screens, and a test holds them to that. */
export const GUIDE: Article[] = Object.entries(SHELVES).flatMap(([shelf, articles]) =>
  articles.map((article) => ({ ...article, shelf })),
);
