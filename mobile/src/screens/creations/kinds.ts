import type { Creation, CreationKind } from '../../domain/records/creation';
import { templateOf } from '../../pages/creations/catalogue';
import type { Look } from '../../theme/looks';

export const KINDS: Record<CreationKind, { name: string; plural: string; look: Look }> = {
  story: { name: 'Story', plural: 'Stories', look: { icon: 'book', hue: 'pink' } },
  experience: { name: 'Experience', plural: 'Experiences', look: { icon: 'flask', hue: 'teal' } },
  poster: { name: 'Poster', plural: 'Posters', look: { icon: 'megaphone', hue: 'orange' } },
  display: { name: 'Display', plural: 'Displays', look: { icon: 'images', hue: 'blue' } },
  certificate: { name: 'Certificate', plural: 'Certificates', look: { icon: 'ribbon', hue: 'amber' } },
};

/** The title that prints. */
export function titleOf(creation: Creation): string {
  return creation.title || templateOf(creation).title;
}
