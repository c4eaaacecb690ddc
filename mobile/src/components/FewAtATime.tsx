import { useState, type ReactNode } from 'react';

import { Button } from './Button';

type Props<T> = { items: readonly T[]; step: number; children: (shown: T[]) => ReactNode };

/** For a list of any length inside something that already scrolls. */
export function FewAtATime<T>({ items, step, children }: Props<T>): ReactNode {
  const [count, setCount] = useState(step);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          label={`Show more (${items.length - count})`}
          variant="plain"
          small
          onPress={() => setCount(count + step)}
        />
      )}
    </>
  );
}
