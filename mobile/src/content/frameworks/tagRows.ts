import type { Tag } from '../../domain/records/tag';

type TagRow = [code: string, label: string, description: string];

/** A tag's parent is the outcome or quality area that its code starts with. */
export function tagsFrom(frameworkId: string, rows: TagRow[]): Tag[] {
  return rows.map(([code, label, description]) => ({
    id: `${frameworkId}-${code}`,
    frameworkId,
    code,
    label,
    description,
    parentId: code.includes('.') ? `${frameworkId}-${code[0]}` : undefined,
  }));
}
