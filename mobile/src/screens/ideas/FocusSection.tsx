import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';

import { STEP_LOOKS } from './looks';
import { StartersSheet } from './StartersSheet';
import { SOURCE_NAMES } from './wording';
import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { Button, IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatDay, today } from '../../domain/dates';
import {
  focusesOf,
  withFocus,
  withoutFocus,
  type FocusKind,
  type KindedFocus,
} from '../../domain/ideas/focuses';
import type { Child } from '../../domain/records/child';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { selectHasMatch } from '../../store/ideas/library';

function FocusRow({ child, focus }: { child: Child; focus: KindedFocus }): ReactNode {
  const { id, kind, label, source, since, restingSince } = focus;
  const go = useGo();
  const save = useSave();
  const [menuOpen, setMenuOpen] = useState(false);
  const [starting, setStarting] = useState(false);
  const hasMatch = useAppSelector((state) => selectHasMatch(state, focus));
  const start = { from: { kind, id, childId: child.id } };
  const change = (record: Child, outcome: string): Promise<boolean> =>
    save([{ collection: 'children', record }], { message: `${upperFirst(kind)} ${outcome}`, undo: true });
  const rest = {
    label: restingSince ? 'Bring back' : 'Let it rest',
    onPress: () =>
      change(
        withFocus(child, { ...focus, restingSince: restingSince ? undefined : today() }),
        restingSince ? 'brought back' : 'resting',
      ),
  };
  const menu = compact<MenuAction>([
    { label: 'Edit', icon: 'create', onPress: () => go.edit('FocusEditor', { childId: child.id, kind, id }) },
    kind === 'interest' && {
      label: 'Start a web',
      icon: 'git-network',
      onPress: () => go.edit('WebTheme', { theme: label }),
    },
    restingSince
      ? { ...rest, icon: 'sunny' }
      : { ...rest, icon: 'moon', detail: 'Kept, but left out of suggestions' },
    {
      label: 'Delete',
      icon: 'trash',
      danger: true,
      onPress: () => change(withoutFocus(child, focus), 'deleted'),
    },
  ]);
  const action = restingSince
    ? rest
    : { label: 'Plan it', onPress: () => (hasMatch ? go.edit('PlanEditor', start) : setStarting(true)) };
  return (
    <>
      <Row
        title={label}
        tone={restingSince ? 'muted' : 'text'}
        subtitle={
          restingSince
            ? `Resting since ${formatDay(restingSince)}`
            : `${SOURCE_NAMES[source]} · ${formatDay(since)}`
        }
        trailing={
          <>
            <Button {...action} name={`${action.label}: ${label}`} variant="soft" small />
            <IconButton
              label={`More: ${label}`}
              icon="ellipsis-vertical"
              tone="muted"
              onPress={() => setMenuOpen(true)}
            />
          </>
        }
      />
      {menuOpen && <ActionSheet title={label} actions={menu} onClose={() => setMenuOpen(false)} />}
      {starting && <StartersSheet unmatched={{ kind, label, start }} onClose={() => setStarting(false)} />}
    </>
  );
}

const WORDS = {
  interest: { title: 'Interests', add: 'Add an interest', prompt: 'What do they keep coming back to?' },
  goal: { title: 'Goals', add: 'Add a goal', prompt: 'What are they working on?' },
};

export function FocusSection({ child, kind }: { child: Child; kind: FocusKind }): ReactNode {
  const go = useGo();
  const [showResting, setShowResting] = useState(false);
  const { title, add, prompt } = WORDS[kind];
  const focuses = focusesOf(child).filter((focus) => focus.kind === kind);
  const [resting, current] = partition(orderBy(focuses, 'since', 'desc'), 'restingSince');
  const onAdd = (): Promise<void> => go.edit('FocusEditor', { childId: child.id, kind });
  return (
    <Section title={title} action={{ label: 'Add', name: add, icon: 'add', onPress: onAdd }}>
      <RowGroup>
        {current.length === 0 && (
          <Row title={`No current ${kind}s`} subtitle={prompt} look={STEP_LOOKS[kind]} onPress={onAdd} />
        )}
        {[...current, ...(showResting ? resting : [])].map((focus) => (
          <FocusRow key={focus.id} child={child} focus={focus} />
        ))}
        {resting.length > 0 && (
          <Button
            label={`${showResting ? 'Hide' : 'Show'} ${countOf(resting.length, `resting ${kind}`)}`}
            icon="moon-outline"
            variant="plain"
            small
            onPress={() => setShowResting(!showResting)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
