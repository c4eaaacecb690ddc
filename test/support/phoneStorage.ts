const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: a row over 2 MB saves but cannot be read, and the database has a size. */
export function phoneStorage({ capacity = 512 * 1024 * 1024 } = {}) {
  const rows = new Map<string, string>();
  const faults = { reads: 0, writes: 0 };
  const written: [string, string][] = [];
  let used = 0;
  return {
    rows,
    /** Set either to make that many calls fail. */
    faults,
    written,
    getAllKeys: async () => [...rows.keys()],
    async multiGet(keys: readonly string[]) {
      if (faults.reads > 0 && faults.reads--) throw new Error('Read failed');
      return keys.map((key) => {
        const value = rows.get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES)
          throw new Error('Row too big to fit into CursorWindow');
        return [key, value] as const;
      });
    },
    async multiSet(pairs: [string, string][]) {
      if (faults.writes > 0 && faults.writes--) throw new Error('Write failed');
      for (const [key, value] of pairs) {
        const growth = Buffer.byteLength(value) - Buffer.byteLength(rows.get(key) ?? '');
        if (used + growth > capacity) throw new Error('database or disk is full');
        used += growth;
        rows.set(key, value);
        written.push([key, value]);
      }
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        used -= Buffer.byteLength(rows.get(key) ?? '');
        rows.delete(key);
      }
    },
  };
}
