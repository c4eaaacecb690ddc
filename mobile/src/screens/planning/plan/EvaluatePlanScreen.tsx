import { useState, type ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { TextField } from '../../../components/fields/TextField';
import { Gone } from '../../../components/Gone';
import { distinctName } from '../../../domain/children';
import { childrenOf } from '../../../domain/planning/calendar';
import { asEvaluated, VERDICTS, withVerdict } from '../../../domain/planning/evaluate';
import { LIMITS } from '../../../domain/records/fields';
import { planSchema, type Plan } from '../../../domain/records/plan';
import { useEditor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';

function EvaluationForm({ plan, onSaved }: { plan: Plan; onSaved: () => void }): ReactNode {
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const editor = useEditor({
    noun: 'plan evaluation',
    schema: planSchema,
    // The form always holds what Save would write.
    saved: asEvaluated(plan, calendar),
    blank: () => plan,
    onSave: (evaluated) => savePlans([evaluated], 'Plan evaluated'),
    onSaved,
  });
  const { values, field, set } = editor;
  // A note comes back if she unticks a child by mistake.
  const [setAside, setSetAside] = useState<Plan['participants']>([]);
  const lookFor = calendar.experienceOf(plan.experienceId)?.lookFor ?? [];

  function choose(childIds: string[]): void {
    const known = [...values.participants, ...setAside];
    setSetAside(known.filter(({ childId }) => !childIds.includes(childId)));
    set(
      'participants',
      childIds.map((childId) => known.find((each) => each.childId === childId) ?? { childId, note: '' }),
    );
  }

  return (
    <EditorScreen editor={editor}>
      <Card title={plan.title}>
        <ChildChooser
          label="Who joined in?"
          value={values.participants.map(({ childId }) => childId)}
          onChange={choose}
        />
        <ChoiceField
          label="How did it go?"
          options={VERDICTS}
          value={VERDICTS.find(({ value }) => values.followUp.includes(value))?.value}
          onChange={(sentence) => set('followUp', withVerdict(values.followUp, sentence))}
        />
        <TextField
          label="Follow-up note"
          placeholder="What did you notice, and what might come next?"
          hint={lookFor.length > 0 ? `You were looking for: ${lookFor.join('. ')}.` : undefined}
          lines={3}
          limit={LIMITS.note}
          {...field('followUp')}
        />
      </Card>
      {values.participants.length > 0 && (
        <Card title="A note for each child, if you like">
          {values.participants.flatMap(({ childId }, index) =>
            childrenOf([childId], calendar).map((child) => (
              <TextField
                key={childId}
                label={`About ${distinctName(child, calendar.children)}`}
                lines={2}
                limit={LIMITS.note}
                {...field(`participants.${index}.note`)}
              />
            )),
          )}
        </Card>
      )}
    </EditorScreen>
  );
}

export function EvaluatePlanScreen({ route: { params } }: ScreenProps<'EvaluatePlan'>): ReactNode {
  const { id, overPlan } = params;
  const go = useGo();
  const plan = useRecord('plans', id);
  if (!plan) return <Gone collection="plans" />;
  return <EvaluationForm plan={plan} onSaved={() => (overPlan ? go.back() : go.replace('Plan', { id }))} />;
}
