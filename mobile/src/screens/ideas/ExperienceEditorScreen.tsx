import type { ReactNode } from 'react';

import { HAZARD_NAMES, MESS_NAMES, PLACE_NAMES } from './wording';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { ChoiceField, MultiChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import type { InputProps } from '../../components/fields/Field';
import { SwitchField } from '../../components/fields/SwitchField';
import { TagField } from '../../components/fields/TagField';
import { TextField } from '../../components/fields/TextField';
import { experienceFromPlan, tidied } from '../../domain/ideas/ownExperience';
import { newId } from '../../domain/ids';
import { ALLERGEN_NAMES } from '../../domain/records/allergens';
import { AGE_BANDS, AGE_NAMES, blankExperience, experienceSchema } from '../../domain/records/experience';
import { LIMITS } from '../../domain/records/fields';
import { DEFAULT_PROFILE } from '../../domain/records/profile';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord, useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { selectExperience } from '../../store/ideas/library';

const SLOTS = DEFAULT_PROFILE.slots.map(({ id, name }) => ({ value: id, label: name }));
const MINUTES = [10, 20, 30, 45, 60];

function LinesField({ value, onChange, ...labelled }: InputProps<string[]>): ReactNode {
  return (
    <TextField
      {...labelled}
      placeholder="One on each line"
      lines={3}
      value={value.join('\n')}
      onChange={(text) => onChange(text.split('\n'))}
    />
  );
}

type NotedProps<T extends string> = InputProps<[item: T, note: string][]> & {
  names: Record<T, string>;
  noteLabel: string;
};

/** Any of a few, each with a note once it is ticked. */
function NotedChoices<T extends string>({
  names,
  noteLabel,
  value,
  onChange,
  ...labelled
}: NotedProps<T>): ReactNode {
  const ticked = [...new Set(value.map(([item]) => item))];
  return (
    <>
      <MultiChoiceField
        {...labelled}
        options={optionsOf(names)}
        value={ticked}
        onChange={(items) =>
          onChange(
            items.flatMap((item) =>
              ticked.includes(item) ? value.filter(([one]) => one === item) : [[item, '']],
            ),
          )
        }
      />
      {value.map(([item, note], place) => (
        <TextField
          key={item + place}
          label={`${names[item]}: ${noteLabel}`}
          lines={2}
          value={note}
          onChange={(typed) => onChange(value.map((pair, at) => (at === place ? [item, typed] : pair)))}
        />
      ))}
    </>
  );
}

export function ExperienceEditorScreen({ route: { params } }: ScreenProps<'ExperienceEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const plan = useRecord('plans', params.planId);
  const children = useRecords('children', plan?.childIds ?? []);
  const source = useAppSelector((state) => selectExperience(state, params.copyOf ?? plan?.experienceId));
  const editor = useEditor({
    noun: 'experience',
    schema: experienceSchema,
    saved: useRecord('experiences', params.id),
    blank: () =>
      plan ? experienceFromPlan(plan, source, children) : { ...(source ?? blankExperience()), id: newId() },
    onSave: (values) =>
      save([{ collection: 'experiences', record: tidied(values) }], {
        message: 'Saved in Ideas, under My own',
      }),
    onSaved: go.back,
  });
  const { values, field, set } = editor;

  return (
    <EditorScreen editor={editor}>
      <Card>
        <TextField label="Title" limit={LIMITS.line} {...field('title')} />
        <TextField label="In a sentence" lines={2} {...field('summary')} />
        <LinesField label="You will need" {...field('materials')} />
        <LinesField label="What to do" {...field('steps')} />
      </Card>
      <Card title="When it suits">
        <NotedChoices
          label="Ages"
          names={AGE_NAMES}
          noteLabel="anything different"
          error={field('variations').error}
          value={AGE_BANDS.filter((age) => age in values.variations).map((age) => [
            age,
            values.variations[age] ?? '',
          ])}
          onChange={(pairs) => set('variations', Object.fromEntries(pairs))}
        />
        <ChoiceField label="Part of the day" options={SLOTS} {...field('slotId')} />
        <ChoiceField label="Place" options={optionsOf(PLACE_NAMES)} {...field('place')} />
        <ChoiceField
          label="Minutes"
          options={[...new Set([...MINUTES, values.minutes])]
            .sort((a, b) => a - b)
            .map((value) => ({ value, label: String(value) }))}
          {...field('minutes')}
        />
        <ChoiceField label="Mess" options={optionsOf(MESS_NAMES)} {...field('mess')} />
        <SwitchField label="Needs no preparation" {...field('noPreparation')} />
      </Card>
      <Card title="Take care">
        <NotedChoices
          label="Hazards"
          names={HAZARD_NAMES}
          noteLabel="what to do"
          value={values.hazards.map(({ kind, note }) => [kind, note])}
          onChange={(pairs) =>
            set(
              'hazards',
              pairs.map(([kind, note]) => ({ kind, note })),
            )
          }
        />
        <NotedChoices
          label="Allergens"
          hint="Without a substitute, this is never suggested when a child with that allergy is here."
          names={ALLERGEN_NAMES}
          noteLabel="substitute"
          value={values.allergens.map(({ allergen, substitute = '' }) => [allergen, substitute])}
          onChange={(pairs) =>
            set(
              'allergens',
              pairs.map(([allergen, substitute]) => ({ allergen, substitute })),
            )
          }
        />
      </Card>
      <Card title="The learning">
        <TextField label="Learning intention" lines={2} {...field('intention')} />
        <TagField label="Outcomes and tags" {...field('tagIds')} />
        <LinesField label="Questions to ask" {...field('questions')} />
        <LinesField label="What to look for" {...field('lookFor')} />
        <LinesField label="Take it further" {...field('extensions')} />
      </Card>
    </EditorScreen>
  );
}
