import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';

import {
  recorded,
  stepped,
  typingRun,
  type Direction,
  type History,
} from '../../../domain/creations/history';
import { creationSchema, type Block, type Creation } from '../../../domain/records/creation';
import { useEditor, type Editor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useSave } from '../../../hooks/useSave';
import { useSession } from '../../../hooks/useSession';
import type { Routes } from '../../../navigation/routes';
import { commit } from '../../../store/commit';
import { selectNewCreation } from '../../../store/creations';
import type { PhotoErrand } from '../../../store/device';
import { titleOf } from '../kinds';
import { changedAt, type Focus } from './spot';

/** A change of text: the field it is in, and what it was and is. */
export type Typing = { field: string; before: string; after: string };

/** A function gets the creation as it then stands: photos can arrive after she has moved on to another part. */
type Edit = Partial<Creation> | ((now: Creation) => Partial<Creation>);

/** The creation being edited and everything that its parts can do to it. */
export type Desk = {
  editor: Editor<Creation>;
  creation: Creation;
  /** One step for Undo, or part of one while she types a sentence. */
  change: (edit: Edit, typing?: Typing) => void;
  changeBlock: (id: string, edit: (now: Block) => Partial<Block>, typing?: Typing) => void;
  can: (direction: Direction) => boolean;
  step: (direction: Direction) => void;
  focus?: Focus;
  open: (focus?: Focus) => void;
  finish: (then: 'leave' | 'share') => Promise<void>;
  /** Absent once the creation has been finished. */
  finishLater?: () => Promise<void>;
};

/** Where a photo was going when the system ended the app, or else the children of a certificate with none. */
function firstFocus({ values, draftKey }: Editor<Creation>, errand: PhotoErrand | null): Focus | undefined {
  const place = errand?.target.split(`${draftKey}/`)[1];
  if (place) return { part: values.blocks[Number(place)]?.id ?? place };
  return values.kind === 'certificate' && values.childIds.length === 0 ? { part: 'children' } : undefined;
}

function holds({ blocks, recipients }: Creation, { part }: Focus): boolean {
  return blocks.some(({ id }) => id === part) || recipients.some(({ childId }) => childId === part);
}

export function useDesk(params: Routes['CreationEditor'], saved?: Creation): Desk {
  const go = useGo();
  const navigation = useNavigation();
  const save = useSave();
  const { store } = useSession();
  const ending = useRef<'leave' | 'share' | 'draft'>('leave');
  const isSaved = useRef(false);
  const unfinished = saved?.status !== 'final';
  const editor = useEditor({
    noun: 'creation',
    schema: creationSchema,
    saved,
    blank: () => selectNewCreation(store.getState(), params.templateId, params.from),
    onSave: (values) => {
      const record: Creation =
        ending.current === 'draft' ? values : { ...values, title: titleOf(values), status: 'final' };
      const message = { leave: 'Creation saved', draft: 'Saved as a draft', share: undefined }[
        ending.current
      ];
      return save([{ collection: 'creations', record }], { message });
    },
    onSaved: ({ id }) => {
      isSaved.current = true;
      if (ending.current !== 'share') return go.back();
      // If she spots a slip on the final page, Back leads to the creation and its Edit button.
      navigation.dispatch(StackActions.popTo('Creation', { id }));
      navigation.dispatch(StackActions.push('Share', { collection: 'creations', id }));
    },
    autosave: (values) => {
      const record = unfinished && creationSchema.safeParse(values).data;
      return record ? store.dispatch(commit([{ collection: 'creations', record }])) !== null : false;
    },
  });
  const creation = editor.values;
  const [history, setHistory] = useState<History<Creation>>({ undo: [], redo: [] });
  const [focus, setFocus] = useState(() => firstFocus(editor, store.getState().device.photoErrand));

  // Back closes an open part before it closes the editor.
  usePreventRemove(focus !== undefined, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setFocus(undefined),
  );

  const current = (): Creation => cloneDeep(editor.form.getValues());

  function apply(changes: Partial<Creation>, before: Creation): boolean {
    const after = { ...before, ...changes };
    const names = (Object.keys(changes) as (keyof Creation)[]).filter(
      (name) => !isEqual(before[name], after[name]),
    );
    for (const name of names) editor.set(name, after[name]);
    return names.length > 0;
  }

  function change(edit: Edit, typing?: Typing): void {
    const before = current();
    if (!apply(typeof edit === 'function' ? edit(before) : edit, before)) return;
    const now = Date.now();
    setHistory((past) => recorded(past, before, now, typing && typingRun(typing.field, typing.after)));
    // A fresh focus brings the preview back to the part, wherever the change has put it.
    setFocus((open) => open && { ...open, at: typing && changedAt(typing.before, typing.after) });
  }

  function end(how: typeof ending.current): Promise<void> {
    ending.current = how;
    // If saving is refused, the list of parts shows which one is at fault.
    setFocus(undefined);
    return editor.save();
  }

  return {
    editor,
    creation,
    change,
    changeBlock: (id, edit, typing) =>
      change(
        ({ blocks }) => ({
          blocks: blocks.map((block) => (block.id === id ? { ...block, ...edit(block) } : block)),
        }),
        typing,
      ),
    can: (direction) => history[direction].length > 0,
    step(direction) {
      const before = current();
      const next = stepped(history, before, direction);
      apply(next.value, before);
      setHistory(next.history);
      const isGone = focus && holds(before, focus) && !holds(next.value, focus);
      setFocus(focus && !isGone ? { ...focus, at: undefined } : undefined);
    },
    focus,
    open: setFocus,
    finish: end,
    finishLater: unfinished ? () => end('draft') : undefined,
  };
}
