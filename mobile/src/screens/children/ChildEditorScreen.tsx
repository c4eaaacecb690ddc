import type { ReactNode } from 'react';

import { ConsentCard } from './ConsentCard';
import { FamilyCard } from './FamilyCard';
import { FocusListField } from './FocusListField';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { MultiChoiceField, optionsOf, WeekdaysField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { PhotoField } from '../../components/fields/PhotoField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { formatAge, isOverCareAge } from '../../domain/children';
import { ALLERGEN_NAMES } from '../../domain/records/allergens';
import { blankChild, childSchema } from '../../domain/records/child';
import { LIMITS } from '../../domain/records/fields';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const today = useToday();
  const saved = useRecord('children', route.params.id);
  const editor = useEditor({
    noun: 'child profile',
    schema: childSchema,
    saved,
    blank: blankChild,
    onSave: (record) =>
      save([{ collection: 'children', record }], {
        message: `${record.firstName} ${record.active ? 'saved' : 'archived'}`,
        undo: saved?.active === true && !record.active,
      }),
    onSaved: go.back,
  });
  const { values, field, set } = editor;
  const born = values.dob !== '' && values.dob <= today;

  function archive(): Promise<void> {
    set('active', false);
    return editor.save();
  }

  return (
    <EditorScreen
      editor={editor}
      secondary={saved?.active ? { label: 'Archive', icon: 'archive-outline', onPress: archive } : undefined}
    >
      <Header title={saved ? `Edit ${saved.firstName}` : 'New child'} />
      <Card title="About">
        <TextField label="First name" {...field('firstName')} autoCapitalize="words" autoCorrect={false} />
        <TextField label="Last name" {...field('lastName')} autoCapitalize="words" autoCorrect={false} />
        <DateField
          label="Date of birth"
          {...field('dob')}
          max={today}
          hint={born ? formatAge(values.dob, today) : undefined}
        />
        {born && isOverCareAge(values.dob, today) && (
          <Notice kind="warning" text="This child is 13 or over. Check the year; you can still save." />
        )}
        <PhotoField
          label="Photo"
          most={1}
          editor={editor}
          childIds={[values.id]}
          value={values.photoId ? [values.photoId] : []}
          onChange={([photoId]) => set('photoId', photoId)}
        />
      </Card>
      <Card title="Care">
        <WeekdaysField
          label="Usual days"
          hint="Planning and check-in start from these."
          {...field('usualDays')}
        />
        <DateField
          label="At school from"
          hint="School children come under My Time, Our Place. With no date, that starts at six."
          {...field('schoolFrom')}
          onClear={() => set('schoolFrom', undefined)}
        />
        <SwitchField
          label="Active"
          hint="An archived child is hidden from Home and kept in exports."
          {...field('active')}
        />
      </Card>
      <Card title="Learning">
        <FocusListField
          label="Interests"
          noun="interest"
          example="snails, diggers"
          hint="What the family has told you. Observations will add more."
          separator={/[,;，、]\s*/}
          {...field('interests')}
        />
        <FocusListField label="Goals" noun="goal" example="taking turns" {...field('goals')} />
      </Card>
      <Card title="Health">
        <MultiChoiceField label="Allergens" options={optionsOf(ALLERGEN_NAMES)} {...field('allergens')} />
        <TextField label="Needs and other allergies" lines={3} limit={LIMITS.note} {...field('needs')} />
      </Card>
      <FamilyCard editor={editor} />
      <ConsentCard {...field('consents')} />
    </EditorScreen>
  );
}
