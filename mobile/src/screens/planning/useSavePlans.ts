import type { Plan } from '../../domain/records/plan';
import { useSave } from '../../hooks/useSave';

/** Gives a function that saves plans as one change, which she can undo. */
export function useSavePlans(): (plans: Plan[], message: string) => Promise<boolean> {
  const save = useSave();
  return (plans, message) =>
    save(
      plans.map((record) => ({ collection: 'plans', record })),
      { message, undo: true },
    );
}
