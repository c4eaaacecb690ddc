import { upserted } from '../lists';
import type { Child, Focus } from '../records/child';

export type FocusKind = 'interest' | 'goal';

export type KindedFocus = Focus & { kind: FocusKind };

/** A child's interests, then their goals. */
export function focusesOf(child: Pick<Child, 'interests' | 'goals'>): KindedFocus[] {
  return (['interest', 'goal'] as const).flatMap((kind) =>
    child[`${kind}s`].map((focus) => ({ ...focus, kind })),
  );
}

export function currentFocuses(child: Child): KindedFocus[] {
  return focusesOf(child).filter(({ restingSince }) => !restingSince);
}

/** One on each line: the interests and goals that are linked to or, with no links, all that are current. */
export function focusLabels(child: Child, linkedIds: readonly string[] = []): string {
  const linked = focusesOf(child).filter(({ id }) => linkedIds.includes(id));
  return (linked.length > 0 ? linked : currentFocuses(child)).map(({ label }) => label).join('\n');
}

export function withFocus(child: Child, { kind, ...focus }: KindedFocus): Child {
  return { ...child, [`${kind}s`]: upserted(child[`${kind}s`], focus) };
}

export function withoutFocus(child: Child, { kind, id }: KindedFocus): Child {
  return { ...child, [`${kind}s`]: child[`${kind}s`].filter((focus) => focus.id !== id) };
}
