import type Ionicons from '@expo/vector-icons/Ionicons';
import type { CollectionName } from '@fairywren/common';

import type { Hue } from './palette';

export type IconName = keyof typeof Ionicons.glyphMap;
export type Look = { icon: IconName; hue: Hue };

/** The icon and colour of each kind of record, wherever it appears. */
export const LOOKS: Record<CollectionName, Look> = {
  profile: { icon: 'person', hue: 'violet' },
  children: { icon: 'happy', hue: 'violet' },
  frameworks: { icon: 'library', hue: 'green' },
  tags: { icon: 'pricetags', hue: 'teal' },
  experiences: { icon: 'bulb', hue: 'amber' },
  templates: { icon: 'copy', hue: 'pink' },
  photos: { icon: 'image', hue: 'pink' },
  observations: { icon: 'eye', hue: 'teal' },
  evaluations: { icon: 'ribbon', hue: 'blue' },
  plans: { icon: 'calendar', hue: 'violet' },
  weeks: { icon: 'grid', hue: 'violet' },
  dailyRecords: { icon: 'sunny', hue: 'orange' },
  reflections: { icon: 'journal', hue: 'amber' },
  programWebs: { icon: 'git-network', hue: 'blue' },
  creations: { icon: 'color-palette', hue: 'pink' },
};
