import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { ChoiceField, optionsOf } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { TagField } from '../../../components/fields/TagField';
import { TextField } from '../../../components/fields/TextField';
import { Header } from '../../../components/Header';
import { childrenOf } from '../../../domain/planning/calendar';
import { fitted, linkedTo, withExperience } from '../../../domain/planning/startPlan';
import type { Experience } from '../../../domain/records/experience';
import { LIMITS } from '../../../domain/records/fields';
import { KIND_NAMES, planSchema, STATUS_NAMES, type Plan } from '../../../domain/records/plan';
import { frameworkFor } from '../../../domain/tags';
import { useEditor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import { useSession } from '../../../hooks/useSession';
import { useSnackbar } from '../../../hooks/useSnackbar';
import type { ScreenProps } from '../../../navigation/routes';
import { selectCause } from '../../../store/ideas/reasons';
import { planFrom } from '../../../store/planning';
import { SlotField } from '../SlotField';
import { useCalendar } from '../useCalendar';
import { LibraryMatches } from './LibraryMatches';
import { LinkSheet } from './LinkSheet';
import { PlanCautions } from './PlanCautions';
import { ReasonLines } from './ReasonLines';
import { StepsField } from './StepsField';

export function PlanEditorScreen({ route: { params } }: ScreenProps<'PlanEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const show = useSnackbar();
  const { store } = useSession();
  const calendar = useCalendar();
  const saved = useRecord('plans', params.id);
  /** Play that just happened has nothing to prepare, and a note evaluates it there and then. */
  const brief = params.spontaneous;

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
    onSaved: ({ id }) => (params.from || brief ? go.replace('Plan', { id }) : go.back()),
  });
  const { values, field, set } = editor;
  const children = childrenOf(values.childIds, calendar);
  const [linking, setLinking] = useState(false);
  const [about, setAbout] = useState(
    () => (values.reasons[0] && selectCause(store.getState(), values.reasons[0])?.text) ?? values.title,
  );

  function change(changes: Partial<Plan>): void {
    for (const name of Object.keys(changes) as (keyof Plan)[]) set(name, changes[name]);
  }

  function regroup(changes: Partial<Plan>): void {
    change(fitted({ ...values, ...changes }, calendar));
  }

  function adopt(experience: Experience): void {
    const before = { experienceId: undefined, slotId: undefined, ...values };
    change(withExperience(values, experience, calendar));
    show({ message: 'Filled in from the library', action: { label: 'Undo', onPress: () => change(before) } });
  }

  const note = { lines: 3, limit: LIMITS.note };
  const outcomes = (
    <TagField
      label="Outcomes"
      frameworkId={children[0] && frameworkFor(children[0], values.plannedDate ?? calendar.today)}
      {...field('tagIds')}
    />
  );

  return (
    <EditorScreen editor={editor}>
      <Header title={brief ? 'It just happened' : `${saved ? 'Edit' : 'New'} plan`} />
      <Card>
        <ReasonLines reasons={values.reasons} onChange={(reasons) => change(linkedTo(reasons))} />
        <TextField
          label="Title"
          placeholder={brief ? 'Such as puddle jumping after the storm' : undefined}
          hint="Families will read this on your wall program."
          limit={LIMITS.line}
          {...field('title')}
          onChange={(title) => {
            set('title', title);
            setAbout(title);
          }}
        />
        {!brief && !saved?.experiences.length && (
          <LibraryMatches about={about} plan={values} onChoose={adopt} />
        )}
        <PlanCautions plan={values} />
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
          onClear={brief ? undefined : () => regroup({ plannedDate: undefined })}
        />
        <SlotField value={values.slotId} onChange={(slotId) => regroup({ slotId })} />
      </Card>
      {!brief && (
        <>
          <Card title="Why">
            <ChoiceField label="Type" options={optionsOf(KIND_NAMES)} {...field('kind')} />
            <TextField label="Rationale" {...note} {...field('rationale')} />
            {outcomes}
            <Button
              label="Link what it responds to"
              icon="link"
              variant="soft"
              small
              onPress={() => setLinking(true)}
            />
          </Card>
          <Card title="What you will do">
            <StepsField {...field('experiences')} />
            <TextField
              label="Resources"
              hint="One on each line. They make up the week’s resources list."
              {...note}
              lines={5}
              {...field('resources')}
            />
          </Card>
        </>
      )}
      <Card title={brief ? 'The learning in it' : 'Afterwards'}>
        {brief ? (
          outcomes
        ) : (
          <ChoiceField label="Status" options={optionsOf(STATUS_NAMES)} {...field('status')} />
        )}
        <TextField
          label="Follow-up note"
          placeholder="How did it go, and what might come next?"
          {...note}
          {...field('followUp')}
        />
      </Card>
      {linking && (
        <LinkSheet
          among={children}
          value={values.reasons}
          onChange={(reasons) => change(linkedTo(reasons))}
          onClose={() => setLinking(false)}
        />
      )}
    </EditorScreen>
  );
}
