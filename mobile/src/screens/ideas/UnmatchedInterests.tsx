import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { STEP_LOOKS } from './looks';
import { noMatchFor, type Unmatched } from './StartersSheet';
import { ActionSheet } from '../../components/ActionSheet';
import { Notice } from '../../components/Notice';
import { currentFocuses } from '../../domain/ideas/focuses';
import type { Setting } from '../../domain/ideas/rank';
import { countOf } from '../../domain/text';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { selectHasMatch } from '../../store/ideas/library';

type Props = { setting: Setting; childId?: string; onChoose: (unmatched: Unmatched) => void };

/** Owns up to the interests of the day's children that no suggestion can follow. */
export function UnmatchedInterests({ setting, childId, onChoose }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const children = useRecords('children', childId ? [childId] : setting.attendees.map(({ id }) => id));
  const interests = useAppSelector(
    (state) =>
      children.flatMap((child) =>
        currentFocuses(child)
          .filter((focus) => focus.kind === 'interest' && !selectHasMatch(state, focus))
          .map((focus) => ({ ...focus, child })),
      ),
    isEqual,
  );
  const actions = interests.map(({ id, kind, label, child }) => ({
    label: `${child.firstName}: ${label}`,
    icon: STEP_LOOKS.interest.icon,
    onPress: () =>
      onChoose({
        kind,
        label,
        start: { reasons: [{ kind, sourceId: id, childId: child.id }], date: setting.day },
      }),
  }));
  const [first, ...others] = interests;
  if (!first) return null;

  const ending =
    others.length > 0
      ? ` or ${countOf(others.length, 'other interest')}`
      : `, ${first.child.firstName}’s interest`;
  return (
    <>
      <Notice
        icon="compass"
        text={`${noMatchFor(first.label)}${ending}.`}
        action={{
          label: 'Starters',
          onPress: () => (others.length > 0 ? setChoosing(true) : actions[0]?.onPress()),
        }}
      />
      {choosing && (
        <ActionSheet title="Which interest?" actions={actions} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
