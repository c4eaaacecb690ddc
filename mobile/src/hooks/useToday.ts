import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { today, toTime, type Day, type Time } from '../domain/dates';

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, 60_000);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Today, which moves on at midnight though the app was never closed. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, today);
}

export function useTimeOfDay(): Time {
  return useSyncExternalStore(watchClock, () => toTime(new Date()));
}
