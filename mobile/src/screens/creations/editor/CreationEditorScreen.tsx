import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Gone } from '../../../components/Gone';
import { Header } from '../../../components/Header';
import { ScreenFrame } from '../../../components/Screen';
import type { Creation } from '../../../domain/records/creation';
import { useRecord } from '../../../hooks/useRecords';
import { useWide } from '../../../hooks/useWide';
import type { Routes, ScreenProps } from '../../../navigation/routes';
import { makeStyles } from '../../../theme/usePalette';
import { KINDS } from '../kinds';
import { useReuse } from '../useReuse';
import { EditorBar } from './EditorBar';
import { PartList } from './PartList';
import { PartPanel } from './PartPanel';
import { Preview } from './Preview';
import type { Focus } from './spot';
import { useDesk } from './useDesk';
import { useParts } from './useParts';
import { usePreviewed } from './usePreviewed';

type Props = { params: Routes['CreationEditor']; saved?: Creation };

function CreationEditor({ params, saved }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const desk = useDesk(params, saved);
  const { creation, focus, finishLater } = desk;
  const reuse = useReuse();
  const [expanded, setExpanded] = useState(false);
  const listOffsetRef = useRef(0);
  const previewed = usePreviewed(desk);
  const parts = useParts(desk, previewed.pages);
  const open = parts.find(({ id }) => id === (focus?.part === 'date' ? 'title' : focus?.part));

  function show(next: Focus | undefined, fillsScreen: boolean): void {
    desk.open(next);
    setExpanded(fillsScreen);
  }

  return (
    <ScreenFrame
      wide
      footer={<EditorBar desk={desk} open={open} next={open && parts[parts.indexOf(open) + 1]} />}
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
          reuse.asTemplate(creation),
        ]}
      />
      <View style={wide ? styles.beside : styles.fill}>
        <Preview
          {...previewed}
          focus={focus}
          expanded={expanded}
          onPressPart={(pressed) => show(pressed, false)}
          onToggleExpanded={() => show(undefined, !expanded)}
        />
        {(wide || !expanded) && (
          <View style={wide ? styles.side : styles.below}>
            {open ? (
              <PartPanel key={open.id} part={open} />
            ) : (
              <PartList desk={desk} parts={parts} offsetRef={listOffsetRef} />
            )}
          </View>
        )}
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
  fill: { flex: 1 },
  // Room to write comes first. The page has the larger share of the rest, so it is what a keyboard squeezes.
  below: { flexBasis: 190, flexGrow: 0.6, flexShrink: 1, borderTopWidth: 1, borderColor: palette.border },
  beside: { flex: 1, flexDirection: 'row-reverse' },
  side: { width: '46%', maxWidth: 420, borderRightWidth: 1, borderColor: palette.border },
}));
