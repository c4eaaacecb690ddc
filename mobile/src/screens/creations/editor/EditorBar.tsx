import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Desk } from './useDesk';
import type { Part } from './useParts';
import { Button } from '../../../components/Button';
import { SaveBar } from '../../../components/EditorScreen';
import { Inline, Stack } from '../../../components/Stack';
import { useWide } from '../../../hooks/useWide';

type Props = { desk: Desk; open?: Part; next?: Part };

/** Under her thumb: Save always, and the way on from an open part. */
export function EditorBar({ desk, open, next }: Props): ReactNode {
  const wide = useWide();
  const save = { label: 'Save', onPress: () => desk.finish('leave') };
  const saving = (
    <SaveBar
      editor={{ ...desk.editor, save: () => desk.finish('share') }}
      saveLabel="Save and share"
      secondary={save}
    />
  );
  const stepping = open && (
    <>
      <Button
        label="Next part"
        variant="soft"
        grow
        disabled={!next}
        onPress={() => desk.open(next && { part: next.id })}
      />
      <Button label="Done" variant={wide ? 'soft' : 'filled'} grow onPress={() => desk.open(undefined)} />
    </>
  );

  if (wide) {
    return (
      <Inline gap="xxl" style={styles.apart}>
        <Inline style={styles.half}>{stepping}</Inline>
        <Stack gap="s" style={styles.half}>
          {saving}
        </Stack>
      </Inline>
    );
  }
  return stepping ? (
    <Inline>
      <Button {...save} variant="soft" />
      {stepping}
    </Inline>
  ) : (
    saving
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between', alignItems: 'flex-end' },
  half: { flex: 1, maxWidth: 388 },
});
