import { provided } from './provided';
import type { Preferences } from '../store/preferences';

export const [PreferencesContext, usePreferences] = provided<{
  preferences: Preferences;
  prefer: (changes: Partial<Preferences>) => void;
}>('Preferences');
