import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { DateField } from '../../components/fields/DateField';
import { PhotoField } from '../../components/fields/PhotoField';
import { TagField } from '../../components/fields/TagField';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Grid } from '../../components/Stack';
import { today } from '../../domain/dates';
import type { Child } from '../../domain/records/child';
import { LIMITS } from '../../domain/records/fields';
import { blankObservation, observationSchema, type Observation } from '../../domain/records/observation';
import type { Plan } from '../../domain/records/plan';
import { frameworkFor, tagIdsFor } from '../../domain/tags';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppDispatch, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { commit } from '../../store/commit';
import { Noticed } from '../ideas/Noticed';

/** The form as a draft, once it has a photo or some words and is within the limits. */
function asDraft(values: Observation): Observation | undefined {
  const { data } = observationSchema.safeParse({ ...values, status: 'draft' });
  return data && (data.narrative !== '' || data.photoIds.length > 0) ? data : undefined;
}

function startObservation(child: Child, plan: Plan | undefined): Observation {
  const blank: Observation = { ...blankObservation(child.id), status: 'final' };
  if (!plan) return blank;
  const date = plan.plannedDate && plan.plannedDate < today() ? plan.plannedDate : today();
  return {
    ...blank,
    date,
    planId: plan.id,
    setting: plan.title,
    narrative: plan.participants.find(({ childId }) => childId === child.id)?.note ?? '',
    tagIds: tagIdsFor(child, date, plan.tagIds),
  };
}

function ObservationForm({
  child,
  saved,
  plan,
}: {
  child: Child;
  saved?: Observation;
  plan?: Plan;
}): ReactNode {
  const go = useGo();
  const save = useSave();
  const dispatch = useAppDispatch();
  const unfinished = saved?.status !== 'final';
  const editor = useEditor({
    noun: 'observation',
    schema: observationSchema,
    // The form always holds what Save would write.
    saved: saved && { ...saved, status: 'final' },
    blank: () => startObservation(child, plan),
    onSave: (record) => save([{ collection: 'observations', record }], { message: 'Observation saved' }),
    onSaved: ({ id }) => (saved ? go.back() : go.replace('Observation', { id })),
    autosave: (values) => {
      const record = unfinished && asDraft(values);
      return record ? dispatch(commit([{ collection: 'observations', record }])) !== null : false;
    },
  });
  const { values, field, set } = editor;
  const draft = asDraft(values);

  async function saveDraft(): Promise<void> {
    if (
      draft &&
      (await save([{ collection: 'observations', record: draft }], { message: 'Saved as a draft' }))
    )
      go.back();
  }

  return (
    <EditorScreen
      editor={editor}
      secondary={unfinished ? { label: 'Finish later', disabled: !draft, onPress: saveDraft } : undefined}
    >
      <Header title={`Observing ${child.firstName}`} />
      <Card>
        <TextField
          label="What happened"
          placeholder={`What did ${child.firstName} do and say?`}
          lines={6}
          limit={LIMITS.story}
          {...field('narrative')}
        />
        <Noticed
          observation={values}
          onChange={({ tagIds, focusIds }) => {
            set('tagIds', tagIds);
            set('focusIds', focusIds);
          }}
        />
        <PhotoField label="Photos" editor={editor} childIds={[child.id]} {...field('photoIds')} />
      </Card>
      <Card>
        <TagField
          label="Outcomes and tags"
          frameworkId={frameworkFor(child, values.date)}
          {...field('tagIds')}
        />
        <Grid columns={2}>
          <DateField label="Date" max={today()} {...field('date')} />
          <TextField label="Setting" placeholder="Where?" {...field('setting')} />
        </Grid>
      </Card>
    </EditorScreen>
  );
}

export function ObservationEditorScreen({ route: { params } }: ScreenProps<'ObservationEditor'>): ReactNode {
  const go = useGo();
  const saved = useRecord('observations', params.id);
  const plan = useRecord('plans', params.planId);
  const onlyChildId = plan?.childIds.length === 1 ? plan.childIds[0] : undefined;
  const child = useRecord('children', saved?.childId ?? params.childId ?? onlyChildId);
  if (child) return <ObservationForm child={child} saved={saved} plan={plan} />;
  return (
    <Screen>
      <Card>
        <ChildChooser
          label="Who did you observe?"
          single
          value={[]}
          onChange={([childId]) => go.replace('ObservationEditor', { childId, planId: params.planId })}
        />
      </Card>
    </Screen>
  );
}
