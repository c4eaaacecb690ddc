import type { ReactNode } from 'react';

import { Button, type Action } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { Inline } from './Stack';
import { Text } from './Text';
import type { EditorControls } from '../hooks/useEditor';

type SaveProps = { editor: EditorControls; saveLabel?: string; secondary?: Action };

/** Save, and the reason it was refused, since the field at fault may be out of view. */
export function SaveBar({ editor, saveLabel = 'Save', secondary }: SaveProps): ReactNode {
  return (
    <>
      {editor.problem ? (
        <Text variant="detail" tone="red" centred>
          Not saved yet. {editor.problem}.
        </Text>
      ) : null}
      <Inline>
        {secondary && <Button {...secondary} variant="soft" />}
        <Button label={saveLabel} icon="checkmark" grow onPress={editor.save} />
      </Inline>
    </>
  );
}

export function RestoredNotice({ editor }: { editor: EditorControls }): ReactNode {
  return (
    editor.restored && (
      <Notice
        icon="time"
        text="Your unsaved work is back."
        action={{ label: 'Discard', onPress: editor.discard }}
      />
    )
  );
}

/** The frame of every form: Save is always on screen. */
export function EditorScreen({
  children,
  wide,
  ...saving
}: SaveProps & { children: ReactNode; wide?: boolean }): ReactNode {
  return (
    <Screen wide={wide} footer={<SaveBar {...saving} />}>
      <RestoredNotice editor={saving.editor} />
      {children}
    </Screen>
  );
}
