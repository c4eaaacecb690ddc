import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { WeekdaysField } from '../../../components/fields/ChoiceField';
import { TextField } from '../../../components/fields/TextField';
import { Text } from '../../../components/Text';
import { newId } from '../../../domain/ids';
import { toggled } from '../../../domain/lists';
import { DEFAULT_PROFILE, MAX_SLOTS, PROFILE_ID, profileSchema } from '../../../domain/records/profile';
import { useEditor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';

export function WeekLayoutScreen(): ReactNode {
  const go = useGo();
  const save = useSave();
  const editor = useEditor({
    noun: 'change to your days',
    schema: profileSchema,
    saved: useRecord('profile', PROFILE_ID),
    blank: () => DEFAULT_PROFILE,
    onSave: (record) =>
      save([{ collection: 'profile', record }], { message: 'Your days are saved', undo: true }),
    onSaved: go.back,
  });
  const {
    values: { slots },
    field,
    set,
  } = editor;

  function moveUp(index: number): void {
    set('slots', [
      ...slots.slice(0, index - 1),
      ...slots.slice(index - 1, index + 1).reverse(),
      ...slots.slice(index + 1),
    ]);
  }

  return (
    <EditorScreen editor={editor}>
      <Card title="Parts of the day">
        <Text tone="muted">
          Name them for times, places or kinds of play. If you remove one, its plans stay, under Any time.
        </Text>
        {slots.map((slot, index) => (
          <TextField
            key={slot.id}
            label={`Part ${index + 1}`}
            {...field(`slots.${index}.name`)}
            trailing={
              <>
                {index > 0 && (
                  <IconButton
                    label={`Move part ${index + 1} up`}
                    icon="arrow-up"
                    tone="muted"
                    onPress={() => moveUp(index)}
                  />
                )}
                {slots.length > 1 && (
                  <IconButton
                    label={`Remove part ${index + 1}`}
                    icon="trash-outline"
                    danger
                    onPress={() => set('slots', toggled(slots, slot))}
                  />
                )}
              </>
            }
          />
        ))}
        {slots.length < MAX_SLOTS && (
          <Button
            label="Add a part"
            icon="add"
            variant="soft"
            onPress={() => set('slots', [...slots, { id: newId(), name: '' }])}
          />
        )}
      </Card>
      <Card>
        <WeekdaysField label="Days you work" {...field('workingDays')} />
      </Card>
    </EditorScreen>
  );
}
