import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { SaveBar } from '../../../components/EditorScreen';
import { Gone } from '../../../components/Gone';
import { Header } from '../../../components/Header';
import { ScreenFrame } from '../../../components/Screen';
import type { Creation } from '../../../domain/records/creation';
import { useRecord } from '../../../hooks/useRecords';
import { useWide } from '../../../hooks/useWide';
import type { Routes, ScreenProps } from '../../../navigation/routes';
import { makeStyles } from '../../../theme/usePalette';
import { KINDS } from '../kinds';
import { usePages } from '../usePages';
import { useReuse } from '../useReuse';
import { PartList } from './PartList';
import { Preview } from './Preview';
import { useDesk } from './useDesk';

function CreationEditor({
  params,
  saved,
}: {
  params: Routes['CreationEditor'];
  saved?: Creation;
}): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const desk = useDesk(params, saved);
  const { creation, finishLater } = desk;
  const reuse = useReuse(creation);
  const [expanded, setExpanded] = useState(false);
  // On a slow phone the page may trail a keystroke, but it never holds one up.
  const pages = usePages(useDeferredValue(creation));
  const focus = useDeferredValue(desk.focus);
  const isWriting = creation.blocks.some(({ id, role }) => id === focus?.part && role !== 'photos');

  function openPart(part: string): void {
    setExpanded(false);
    desk.open(part);
  }

  function toggleExpanded(): void {
    Keyboard.dismiss();
    setExpanded(!expanded);
  }

  return (
    <ScreenFrame
      footer={
        <SaveBar
          editor={{ ...desk.editor, save: () => desk.finish('share') }}
          saveLabel="Save and share"
          secondary={{ label: 'Save', onPress: () => desk.finish('leave') }}
        />
      }
    >
      <Header
        title={KINDS[creation.kind].name}
        actions={[
          {
            label: 'Undo',
            icon: 'arrow-undo',
            disabled: !desk.can('undo'),
            onPress: () => desk.step('undo'),
          },
          {
            label: 'Redo',
            icon: 'arrow-redo',
            disabled: !desk.can('redo'),
            onPress: () => desk.step('redo'),
          },
        ]}
        menu={[
          ...(finishLater ? [{ label: 'Finish later', icon: 'time', onPress: finishLater } as const] : []),
          reuse.asTemplate,
        ]}
      />
      <View style={wide ? styles.beside : styles.above}>
        <View style={wide ? styles.widePreview : styles.preview}>
          <Preview pages={pages} focus={focus} closeUp={!wide && isWriting} onPressPart={openPart}>
            {!wide && (
              <IconButton
                label={expanded ? 'Back to editing' : 'Fill the screen'}
                icon={expanded ? 'contract' : 'expand'}
                onPress={toggleExpanded}
              />
            )}
          </Preview>
        </View>
        <View style={wide ? styles.wideForm : [styles.form, expanded && styles.hidden]}>
          <PartList desk={desk} pages={pages} />
        </View>
      </View>
      {reuse.sheet}
    </ScreenFrame>
  );
}

export function CreationEditorScreen({ route: { params } }: ScreenProps<'CreationEditor'>): ReactNode {
  const saved = useRecord('creations', params.id);
  // If another device deletes it while she works, her editor stays open and saving brings it back.
  const [wasGone] = useState(params.id !== undefined && !saved);
  return wasGone ? <Gone collection="creations" /> : <CreationEditor params={params} saved={saved} />;
}

const useStyles = makeStyles((palette) => ({
  above: { flex: 1 },
  preview: { flex: 9, borderBottomWidth: 1, borderColor: palette.border },
  form: { flex: 11 },
  hidden: { display: 'none' },
  beside: { flex: 1, flexDirection: 'row-reverse' },
  widePreview: { flex: 1, borderLeftWidth: 1, borderColor: palette.border },
  wideForm: { width: '48%', maxWidth: 440 },
}));
