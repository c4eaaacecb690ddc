import type { Article } from '../article';

export const GUIDE: readonly Article[] = [];
