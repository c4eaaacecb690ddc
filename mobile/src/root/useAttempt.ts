import { useEffect, useState } from 'react';

type Attempt<T> = { result?: T; failed?: boolean };

/** Runs `open` on mount and on each retry, and `close` on what it gave once that is no longer wanted. */
export function useAttempt<T>(
  open: () => Promise<T>,
  close?: (result: T) => unknown,
): Attempt<T> & { retry: () => void } {
  const [attempt, setAttempt] = useState<Attempt<T>>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const opening = open();
    opening.then(
      (result) => setAttempt({ result }),
      () => setAttempt({ failed: true }),
    );
    return () => {
      opening.then(close, () => undefined);
    };
  }, [open, close, tries]);

  return { ...attempt, retry: () => setTries(tries + 1) };
}
