import type { Child } from '../../domain/records/child';
import { useSave } from '../../hooks/useSave';

/** Gives a function that archives an active child, and brings back an archived one. */
export function useArchiving(): (child: Child) => Promise<boolean> {
  const save = useSave();
  return (child) =>
    save([{ collection: 'children', record: { ...child, active: !child.active } }], {
      message: `${child.firstName} ${child.active ? 'archived' : 'is back on Home'}`,
      undo: true,
    });
}
