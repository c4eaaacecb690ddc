import type { Change, Filed } from './collections';

/** The changes that delete custom tags and take them off every record. The records' words stay. */
export function removeTags(tagIds: readonly string[], records: readonly Filed[]): Change[] {
  const goes = (id: string | undefined): boolean => id !== undefined && tagIds.includes(id);
  return records.flatMap(({ collection, record }): Change[] => {
    if (collection === 'tags') return goes(record.id) ? [{ collection, deleteId: record.id }] : [];
    if (collection === 'programWebs' && record.nodes.some((node) => goes(node.tagId))) {
      const nodes = record.nodes.map((node) => (goes(node.tagId) ? { ...node, tagId: undefined } : node));
      return [{ collection, record: { ...record, nodes } }];
    }
    if (!('tagIds' in record) || !record.tagIds.some(goes)) return [];
    return [{ collection, record: { ...record, tagIds: record.tagIds.filter((id) => !goes(id)) } } as Filed];
  });
}
