import { bright } from './bright';
import { coast } from './coast';
import { gumLeaf } from './gumLeaf';
import { inkSaver } from './inkSaver';
import { plain } from './plain';
import type { Theme } from './theme';
import { wattle } from './wattle';
import type { ThemeId } from '../../domain/records/creation';

export const THEMES: Record<ThemeId, Theme> = { gumLeaf, wattle, coast, bright, plain, inkSaver };
