import { addListener } from '@reduxjs/toolkit';

import { MINUTE } from './retries';
import type { Entry } from '../domain/stored';
import type { PhotoFiles } from '../services/photos';
import type { Services } from '../services/services';
import type { OpenStore } from '../store/openStore';
import { entriesPut, type FiledEntry } from '../store/records';
import { selectEntry } from '../store/selectors';
import type { AppStore, RootState } from '../store/state';

/** What sync works with: an open account, and the services outside. */
export type SyncContext = Pick<OpenStore, 'store' | 'flush'> &
  Pick<Services, 'auth' | 'cloud' | 'network' | 'mediaStore'> & { uid: string; photoFiles: PhotoFiles };

export type Stop = () => void;

export type Job = {
  /** Milliseconds until there is work; Infinity when there is none. */
  wait: (state: RootState) => number;
  work: () => Promise<void>;
};

/** Lets the screen answer her tap first, and gathers changes made together. */
const PAUSE_MS = 50;

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** Runs a job whenever the state calls for it, never twice at once. One that throws rests for a minute. */
export function keepDoing(store: AppStore, { wait, work }: Job): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let busy = false;
  let stopped = false;

  function resume(): void {
    busy = false;
    review();
  }

  async function run(): Promise<void> {
    try {
      if (wait(store.getState()) === 0) await work();
      resume();
    } catch {
      if (!stopped) timer = setTimeout(resume, MINUTE);
    }
  }

  function review(): void {
    const state = store.getState();
    if (busy || stopped || state.status.history !== 'loaded') return;
    clearTimeout(timer);
    const ms = wait(state);
    busy = ms === 0;
    if (ms < Infinity) timer = busy ? setTimeout(run, PAUSE_MS) : setTimeout(review, ms);
  }

  const unsubscribe = store.subscribe(review);
  review();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Reports entries as they are put in the store, each with the one that it replaced. */
export function onEntriesPut(
  store: AppStore,
  report: (puts: (FiledEntry & { previous?: Entry })[]) => void,
): Stop {
  const listener = addListener({
    actionCreator: entriesPut,
    effect({ payload }, { getOriginalState }) {
      const before = getOriginalState() as RootState;
      report(payload.map((put) => ({ ...put, previous: selectEntry(before, put.collection, put.entry.id) })));
    },
  });
  // The listener middleware answers this action with the function that ends the listening.
  return store.dispatch(listener) as unknown as Stop;
}
