const SLICE_MS = 15;

/** Runs steps a few at a time, so that taps and typing get through between them. It returns a way to stop. */
export function inSlices<T>(steps: (() => T)[], onSlice?: (results: T[], done: boolean) => void): () => void {
  const waiting = [...steps];
  const results: T[] = [];
  let timer = setTimeout(function work() {
    const until = performance.now() + SLICE_MS;
    for (let step = waiting.shift(); step; step = performance.now() < until ? waiting.shift() : undefined) {
      results.push(step());
    }
    if (waiting.length > 0) timer = setTimeout(work);
    onSlice?.(results, waiting.length === 0);
  });
  return () => clearTimeout(timer);
}
