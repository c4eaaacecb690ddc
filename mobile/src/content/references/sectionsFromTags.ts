import type { ArticleSection } from '../article';
import { BUILT_IN_TAGS } from '../frameworks';

/** A section for each outcome or quality area of a framework, listing the tags under it. */
export function sectionsFromTags(
  frameworkId: string,
  noun: string,
  notes: Record<string, string> = {},
): ArticleSection[] {
  return BUILT_IN_TAGS.filter((tag) => tag.frameworkId === frameworkId && !tag.parentId).map(
    ({ id, code, label, description }) => ({
      heading: `${noun} ${code}: ${label}`,
      text: `${description}.\n\n${notes[code] ?? ''}`.trim(),
      tagIds: BUILT_IN_TAGS.filter((tag) => tag.parentId === id).map((tag) => tag.id),
    }),
  );
}
