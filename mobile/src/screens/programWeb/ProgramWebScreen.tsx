import { useState, type ReactNode } from 'react';

import { Canvas } from './Canvas';
import type { Spot } from './useCanvas';
import { Button, IconButton } from '../../components/Button';
import { Gone } from '../../components/Gone';
import { RecordHeader } from '../../components/RecordHeader';
import { ScreenFrame } from '../../components/Screen';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { newId } from '../../domain/ids';
import { interestsIn, nodeOf, tagIdsAround, withNode } from '../../domain/programWeb';
import { MAX_NODES, type WebNode } from '../../domain/records/programWeb';
import type { Stored } from '../../domain/stored';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveChildren } from '../../store/people';
import { selectEntry } from '../../store/selectors';
import { TARGET } from '../../theme/tokens';

const NUDGE = 30;
const NUDGES = [
  { label: 'Move left', icon: 'arrow-back', x: -NUDGE, y: 0 },
  { label: 'Move up', icon: 'arrow-up', x: 0, y: -NUDGE },
  { label: 'Move down', icon: 'arrow-down', x: 0, y: NUDGE },
  { label: 'Move right', icon: 'arrow-forward', x: NUDGE, y: 0 },
] as const;

/** Every change is saved as it is made. */
function OpenWeb({ web }: { web: Stored<'programWebs'> }): ReactNode {
  const go = useGo();
  const save = useSave();
  const show = useSnackbar();
  const { store } = useSession();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = nodeOf(web, chosenId);
  const plan = useRecord('plans', chosen?.planId);
  const rename = (): Promise<void> => go.edit('WebTheme', { id: web.id });
  const put = (node: WebNode): Promise<boolean> =>
    save([{ collection: 'programWebs', record: withNode(web, node) }]);

  async function move({ id, x, y }: Spot): Promise<boolean> {
    const node = nodeOf(web, id);
    setChosenId(id);
    return node !== undefined && put({ ...node, x: Math.round(x), y: Math.round(y) });
  }

  function add(): unknown {
    if (web.nodes.length < MAX_NODES) return go.edit('WebNode', { webId: web.id, parentId: chosen?.id });
    return show({ message: `A web holds up to ${MAX_NODES} branches.` });
  }

  /** The node takes the plan's id first, and the link shows once that plan is saved. */
  async function planIt(node: WebNode): Promise<void> {
    const state = store.getState();
    const planId = node.planId && !selectEntry(state, 'plans', node.planId) ? node.planId : newId();
    if (!(await put({ ...node, planId }))) return;
    go.to('PlanEditor', {
      newId: planId,
      title: node.label,
      experienceId: node.experienceId,
      tagIds: tagIdsAround(web, node),
      reasons: interestsIn(web.theme, selectActiveChildren(state)),
    });
  }

  const footer = (
    <>
      <Inline gap="none" style={{ minHeight: TARGET }}>
        <Stack grow>
          <Text variant={chosen ? 'label' : 'detail'} tone={chosen ? 'text' : 'muted'} numberOfLines={2}>
            {chosen?.label ?? 'Tap a branch to grow or plan it, and drag to move it.'}
          </Text>
        </Stack>
        {chosen &&
          NUDGES.map(({ x, y, ...button }) => (
            <IconButton
              key={button.label}
              {...button}
              onPress={() => move({ id: chosen.id, x: chosen.x + x, y: chosen.y + y })}
            />
          ))}
      </Inline>
      <Inline>
        <Button
          label={chosen ? 'Change' : 'Rename'}
          variant="soft"
          small
          onPress={() => (chosen ? go.edit('WebNode', { webId: web.id, id: chosen.id }) : rename())}
        />
        {chosen && (
          <Button
            label={plan ? 'Open plan' : 'Plan it'}
            variant="soft"
            small
            onPress={() => (plan ? go.to('Plan', { id: plan.id }) : planIt(chosen))}
          />
        )}
        <Button label="Add branch" icon="add" small grow onPress={add} />
      </Inline>
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <RecordHeader collection="programWebs" id={web.id} onEdit={rename} />
      <Canvas web={web} chosenId={chosen?.id} onChoose={setChosenId} onMove={move} />
    </ScreenFrame>
  );
}

export function ProgramWebScreen({ route }: ScreenProps<'ProgramWeb'>): ReactNode {
  const web = useRecord('programWebs', route.params.id);
  return web ? <OpenWeb web={web} /> : <Gone collection="programWebs" />;
}
