/** Layout tries several sizes on every keystroke, and nearly all of the content is as it was. */
export function remembering<T>(limit: number, work: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    const result = known.get(key) ?? work(key);
    if (known.size >= limit) known.clear();
    known.set(key, result);
    return result;
  };
}
