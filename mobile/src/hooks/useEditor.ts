import { useRoute } from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { z } from 'zod';

import { useFields, type Fields } from './useFields';
import { useLatest } from './useLatest';
import { useSession } from './useSession';
import { draftDropped, draftKept, type Draft } from '../store/drafts';
import { editorsCounted } from '../store/status';

const KEEP_EVERY_MS = 5000;

type Options<T> = {
  /** What she is writing, such as "evaluation". Forms on one screen need different nouns. */
  noun: string;
  schema: z.ZodType<T, T>;
  /** The record being edited, as it now stands. */
  saved: NoInfer<T> | undefined;
  /** What a new record starts as. It is called once. */
  blank: () => NoInfer<T>;
  /** Gets valid values, and says whether they were saved. */
  onSave: (values: T) => Promise<boolean>;
  /** Runs after a save; usually it leaves the screen. */
  onSaved: (values: T) => void;
  /** For records that can be drafts: saves unfinished work as one, and says whether it did. */
  autosave?: (values: T) => boolean;
};

export type EditorControls = {
  draftKey: string;
  save: () => Promise<void>;
  problem?: string;
  /** Whether it opened with unsaved work. */
  restored: boolean;
  discard: () => void;
  /** Keeps the form on the device, even untouched, and holds Save until the errand is over. */
  stepOut: (errand: () => Promise<void>) => Promise<void>;
};

export type Editor<T extends { id: string }> = Fields<T> & EditorControls;

/** A cleared field is kept as null, because JSON has no undefined. */
function changesFrom<T extends { id: string }>(base: T, values: T): Draft['changes'] {
  const changed = pickBy(values, (value, name) => !isEqual(value, base[name as keyof T]));
  return { ...mapValues(cloneDeep(changed), (value) => value ?? null), id: values.id };
}

function withChanges<T>(base: T, changes: Draft['changes'] = {}): T {
  return { ...base, ...mapValues(changes, (value) => value ?? undefined) };
}

/**
 * The one editor pattern. Unsaved work is kept every five seconds, on backgrounding, on leaving and before
 * the camera opens, and is back when the form next opens. Only the fields she changed are written, so an
 * edit that arrives from another device meanwhile survives.
 */
export function useEditor<T extends { id: string }>({
  noun,
  schema,
  saved,
  blank,
  onSave,
  onSaved,
  autosave,
}: Options<T>): Editor<T> {
  const { store, flush } = useSession();
  const { name, params } = useRoute();
  const [opening] = useState(() => {
    const route = JSON.parse(JSON.stringify({ name, params })) as Draft['route'];
    const drafts = Object.values(store.getState().drafts).filter((draft) => draft.noun === noun);
    const draft = drafts.find((kept) =>
      saved ? kept.changes.id === saved.id : kept.isNew && isEqual(kept.route, route),
    );
    const base = saved ?? blank();
    return { route, base, isNew: !saved, draft, values: withChanges(base, draft?.changes) };
  });
  const fields = useFields(schema, opening.values);
  const [restored, setRestored] = useState(opening.draft !== undefined);
  const draftKey = `${noun}/${opening.values.id}`;
  const progress = useRef({
    saving: false,
    finished: false,
    autosaved: null as Draft['changes'] | null,
    errand: null as Promise<void> | null,
  });

  function merged(): T {
    return withChanges(saved ?? opening.base, changesFrom(opening.base, fields.form.getValues()));
  }

  function keep(): void {
    const state = progress.current;
    const kept = store.getState().drafts[draftKey];
    const changes = changesFrom(opening.base, fields.form.getValues());
    const touched = state.autosaved ? !isEqual(state.autosaved, changes) : Object.keys(changes).length > 1;
    let unsaved = touched && !state.finished;
    if (unsaved && autosave?.(cloneDeep(fields.form.getValues()))) {
      state.autosaved = changes;
      unsaved = false;
    }
    if (!unsaved && !state.errand) {
      if (kept) store.dispatch(draftDropped(draftKey));
    } else if (!isEqual(kept?.changes, changes)) {
      store.dispatch(draftKept({ key: draftKey, noun, route: opening.route, isNew: opening.isNew, changes }));
    }
  }

  const latest = useLatest({ keep, merged, onSave, onSaved });

  useEffect(() => {
    const keepNow = (): void => {
      latest.current.keep();
      void flush();
    };
    const timer = setInterval(keepNow, KEEP_EVERY_MS);
    const backgrounding = AppState.addEventListener('change', keepNow);
    store.dispatch(editorsCounted(1));
    return () => {
      clearInterval(timer);
      backgrounding.remove();
      keepNow();
      store.dispatch(editorsCounted(-1));
    };
  }, [store, flush, latest]);

  async function save(): Promise<void> {
    const state = progress.current;
    if (state.saving || state.finished) return;
    state.saving = true;
    try {
      await state.errand;
      await fields.form.handleSubmit(async (own) => {
        // Once autosaved, the stored record holds her own earlier typing, which must not be merged back.
        const values = (!state.autosaved && schema.safeParse(latest.current.merged()).data) || own;
        state.finished = await latest.current.onSave(values);
        latest.current.keep();
        if (state.finished) latest.current.onSaved(values);
      })();
    } finally {
      state.saving = false;
    }
  }

  function stepOut(errand: () => Promise<void>): Promise<void> {
    const state = progress.current;
    state.errand = Promise.resolve()
      .then(() => latest.current.keep())
      .then(flush)
      .then(errand)
      .finally(() => {
        state.errand = null;
        latest.current.keep();
      });
    return state.errand;
  }

  function discard(): void {
    fields.form.reset({ ...opening.base, id: opening.values.id });
    setRestored(false);
    store.dispatch(draftDropped(draftKey));
  }

  return { ...fields, draftKey, save, restored, discard, stepOut };
}
