import { useState, type ReactNode } from 'react';

import { LEVEL } from './CardList';
import { STEP_LOOKS } from './looks';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { distinctName } from '../../domain/children';
import { formatDay, today } from '../../domain/dates';
import { letGo, type FollowUp } from '../../domain/ideas/followUps';
import { excerpt, joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { selectActiveChildren } from '../../store/people';
import type { Look } from '../../theme/looks';
import { MoveSheet } from '../planning/plan/MoveSheet';

const KINDS: Record<FollowUp['kind'], { look: Look; dated: string }> = {
  observation: { look: STEP_LOOKS.observation, dated: 'Observed' },
  evaluation: { look: STEP_LOOKS.evaluation, dated: 'Next steps from' },
  suggestion: { look: STEP_LOOKS.suggestion, dated: 'Suggested in the week of' },
  overdue: { look: { icon: 'time', hue: 'amber' }, dated: 'Was planned for' },
  done: { look: STEP_LOOKS.review, dated: 'Done' },
};

export function FollowUpCard({ followUp }: { followUp: FollowUp }): ReactNode {
  const { kind, id, date, childIds, text, filed } = followUp;
  const go = useGo();
  const save = useSave();
  const open = useOpenRecord();
  const [moving, setMoving] = useState(false);
  const children = useAppSelector(selectActiveChildren);
  const names = joinWords(
    children.filter((child) => childIds.includes(child.id)).map((child) => distinctName(child, children)),
  );
  const isPlan = kind === 'overdue' || kind === 'done';
  const family = names ? `${names}’s family` : 'A family';
  const [title, body] = isPlan ? [text, names] : [kind === 'suggestion' ? family : names, excerpt(text, 220)];
  const about = excerpt(text, 40);

  return (
    <Card style={LEVEL}>
      <Touchable style={LEVEL} onPress={() => open({ collection: filed.collection, id: filed.record.id })}>
        <Stack gap="s">
          <Inline gap="m">
            <IconDisc {...KINDS[kind].look} size={40} square />
            <Stack grow gap="none">
              <Text variant="subheading" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="detail" tone="muted">
                {KINDS[kind].dated} {formatDay(date, kind === 'suggestion' ? 'short' : 'weekday')}
              </Text>
            </Stack>
          </Inline>
          {body ? (
            <Text tone="secondary" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <Inline>
        {isPlan ? (
          <Button
            label="Evaluate"
            name={`Evaluate: ${about}`}
            variant="soft"
            small
            grow
            onPress={() => go.edit('EvaluatePlan', { id })}
          />
        ) : (
          <Button
            label="Plan it"
            name={`Plan it: ${about}`}
            variant="soft"
            small
            grow
            onPress={() => go.edit('PlanEditor', { reasons: [{ kind, sourceId: id, childId: childIds[0] }] })}
          />
        )}
        {kind === 'overdue' && (
          <Button
            label="Move"
            name={`Move: ${about}`}
            variant="plain"
            small
            onPress={() => setMoving(true)}
          />
        )}
        <Button
          label="Let it go"
          name={`Let it go: ${about}`}
          variant="plain"
          small
          onPress={() => save(letGo([followUp], today()), { message: 'Taken off the list', undo: true })}
        />
      </Inline>
      {moving && filed.collection === 'plans' && (
        <MoveSheet plan={filed.record} onClose={() => setMoving(false)} />
      )}
    </Card>
  );
}
