import { z } from 'zod';

import type { KeyValueStorage } from '../services/storage';

const KEY = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  deviceRuleSeen: z.boolean().default(false),
  /** Who is signed in here, so that the app opens without asking the network. */
  account: z.object({ uid: z.string(), email: z.string() }).nullable().default(null),
});

/** What belongs to the device and not to an account. */
export type Preferences = z.infer<typeof preferencesSchema>;

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const [row] = await storage.multiGet([KEY]);
  return preferencesSchema.parse(JSON.parse(row?.[1] ?? '{}'));
}

export function writePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.multiSet([[KEY, JSON.stringify(preferences)]]);
}
