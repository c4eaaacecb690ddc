import { useAppSelector } from './useRecords';
import type { Tag } from '../domain/records/tag';
import { selectTagsById } from '../store/tags';

/** Built-in and custom tags alike. */
export function useTags(tagIds: readonly string[]): Tag[] {
  const tags = useAppSelector(selectTagsById);
  return tagIds.flatMap((tagId) => tags[tagId] ?? []);
}
