import { useEffect } from 'react';

import { openingMonday } from '../../domain/planning/calendar';
import { inSlices } from '../../hooks/inSlices';
import { useAppSelector } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { readingSteps } from '../../store/ideas/suggestions';
import { selectProfile } from '../../store/people';
import { selectBoard } from '../../store/planning';

/** Reads the library and her recent records while she is still on Home, so Planning opens without a wait. */
export function ReadAhead(): null {
  const { store } = useSession();
  const today = useToday();
  const loaded = useAppSelector((state) => state.status.history === 'loaded');
  useEffect(() => {
    if (!loaded) return undefined;
    const state = store.getState();
    const monday = openingMonday(today, selectProfile(state).workingDays);
    return inSlices([...readingSteps(state, today), () => selectBoard(state, today, monday)]);
  }, [store, today, loaded]);
  return null;
}
