import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { ChoiceField, optionsOf } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { TagField } from '../../../components/fields/TagField';
import { TextField } from '../../../components/fields/TextField';
import { Header } from '../../../components/Header';
import { childrenOf } from '../../../domain/planning/calendar';
import { fitted } from '../../../domain/planning/startPlan';
import { LIMITS } from '../../../domain/records/fields';
import { KIND_NAMES, planSchema, STATUS_NAMES, type Plan } from '../../../domain/records/plan';
import { frameworkFor } from '../../../domain/tags';
import { useEditor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/routes';
import { planFrom } from '../../../store/planning';
import { SlotField } from '../SlotField';
import { useCalendar } from '../useCalendar';
import { StepsField } from './StepsField';

export function PlanEditorScreen({ route: { params } }: ScreenProps<'PlanEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const { store } = useSession();
  const calendar = useCalendar();
  const saved = useRecord('plans', params.id);
  /** Play that just happened needs only a title and who was there. */
  const brief = !saved && params.spontaneous;

  function finished(plan: Plan): Plan {
    const status = brief && plan.followUp ? 'evaluated' : plan.status;
    return { ...plan, status, experiences: compact(plan.experiences) };
  }

  const editor = useEditor({
    noun: 'plan',
    schema: planSchema,
    saved,
    blank: () => planFrom(store.getState(), calendar.today, params),
    onSave: (plan) => save([{ collection: 'plans', record: finished(plan) }], { message: 'Plan saved' }),
    onSaved: ({ id }) => (params.from ? go.replace('Plan', { id }) : go.back()),
  });
  const { values, field, set } = editor;
  const [firstChild] = childrenOf(values.childIds, calendar);

  function replace(plan: Plan): void {
    for (const name of Object.keys({ ...values, ...plan }) as (keyof Plan)[]) set(name, plan[name]);
  }

  function regroup(change: Partial<Plan>): void {
    replace(fitted({ ...values, ...change }, calendar));
  }

  const tags = (
    <TagField
      label="Outcomes"
      frameworkId={firstChild && frameworkFor(firstChild, values.plannedDate ?? calendar.today)}
      {...field('tagIds')}
    />
  );
  const followUp = (
    <TextField
      label="Follow-up note"
      placeholder="How did it go, and what might come next?"
      lines={3}
      limit={LIMITS.note}
      {...field('followUp')}
    />
  );

  return (
    <EditorScreen editor={editor}>
      <Header title={brief ? 'It just happened' : saved ? 'Edit plan' : 'New plan'} />
      <Card>
        <TextField
          label="Title"
          hint="Families will read this on your wall program."
          limit={LIMITS.line}
          {...field('title')}
        />
      </Card>
      <Card title="Who and when">
        <ChildChooser
          label="Children"
          value={values.childIds}
          onChange={(childIds) => regroup({ childIds })}
        />
        <DateField
          label={brief ? 'Date' : 'Planned date'}
          {...field('plannedDate')}
          onChange={(plannedDate) => regroup({ plannedDate: plannedDate || undefined })}
          onClear={() => regroup({ plannedDate: undefined })}
        />
        <SlotField value={values.slotId} onChange={(slotId) => regroup({ slotId })} />
      </Card>
      {brief ? (
        <Card title="The learning in it">
          {tags}
          {followUp}
        </Card>
      ) : (
        <>
          <Card title="Why">
            <ChoiceField label="Type" options={optionsOf(KIND_NAMES)} {...field('kind')} />
            <TextField label="Rationale" lines={3} limit={LIMITS.note} {...field('rationale')} />
            {tags}
          </Card>
          <Card title="What you will do">
            <StepsField {...field('experiences')} />
            <TextField
              label="Resources"
              hint="One on each line. They make up the week’s resources list."
              lines={4}
              limit={LIMITS.note}
              {...field('resources')}
            />
          </Card>
          <Card title="Afterwards">
            <ChoiceField label="Status" options={optionsOf(STATUS_NAMES)} {...field('status')} />
            {followUp}
          </Card>
        </>
      )}
    </EditorScreen>
  );
}
