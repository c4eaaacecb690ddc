import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The value as of the latest render, for work that outlasts the render that began it. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
