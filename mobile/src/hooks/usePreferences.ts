import type { Preferences } from '../store/preferences';
import { provided } from './provided';

export const [PreferencesContext, usePreferences] = provided<{
  preferences: Preferences;
  prefer: (changes: Partial<Preferences>) => void;
}>('Preferences');
