import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { TextField } from '../../../components/fields/TextField';
import { Header } from '../../../components/Header';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../domain/dates';
import { newId } from '../../../domain/ids';
import { LIMITS } from '../../../domain/records/fields';
import { blankWeek, MAX_SUGGESTIONS, weekSchema, type Week } from '../../../domain/records/week';
import { useEditor, type Editor } from '../../../hooks/useEditor';
import { useGo } from '../../../hooks/useGo';
import { useRecord } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';

function Focus({ field }: Editor<Week>): ReactNode {
  return (
    <Card>
      <TextField
        label="This week’s focus"
        placeholder="Such as small creatures in our garden"
        hint="Families will read this at the top of your wall program."
        lines={2}
        limit={LIMITS.line}
        {...field('focus')}
      />
    </Card>
  );
}

function FamilyInput({ values, field, set }: Editor<Week>): ReactNode {
  // The first is on screen from the start, and joins the week once she touches it.
  const [first] = useState(() => ({ id: newId(), text: '' }));
  const suggestions: Week['suggestions'] = values.suggestions.length > 0 ? values.suggestions : [first];
  const change = (id: string, changes: Partial<Week['suggestions'][number]>): void =>
    set(
      'suggestions',
      suggestions.map((each) => (each.id === id ? { ...each, ...changes } : each)),
    );
  return (
    <Card title="Family input">
      <Text tone="muted">
        What families suggest waits under Follow up until you plan for it. It never goes on the wall.
      </Text>
      {suggestions.map(({ id, text, childId }, index) => (
        <Stack key={id} role="group" aria-label={`Suggestion ${index + 1}`}>
          <TextField
            label="What did they suggest?"
            lines={2}
            limit={LIMITS.note}
            value={text}
            error={field(`suggestions.${index}.text`).error}
            onChange={(typed) => change(id, { text: typed })}
            trailing={
              <IconButton
                label={`Remove suggestion ${index + 1}`}
                icon="trash-outline"
                danger
                onPress={() =>
                  set(
                    'suggestions',
                    suggestions.filter((other) => other.id !== id),
                  )
                }
              />
            }
          />
          <ChildChooser
            label="Whose family?"
            single
            value={childId ? [childId] : []}
            onChange={([chosen]) => change(id, { childId: chosen === childId ? undefined : chosen })}
          />
        </Stack>
      ))}
      {suggestions.length < MAX_SUGGESTIONS && (
        <Button
          label="Add another suggestion"
          icon="add"
          variant="soft"
          onPress={() => set('suggestions', [...suggestions, { id: newId(), text: '' }])}
        />
      )}
    </Card>
  );
}

function Reflection({ field }: Editor<Week>): ReactNode {
  return (
    <Card>
      <TextField
        label="Reflection on the week"
        placeholder="What worked, and why? Who was left out? What will you change?"
        hint="Only you and your coordinator see this."
        lines={8}
        limit={LIMITS.story}
        {...field('reflection')}
      />
    </Card>
  );
}

const NOTES = { focus: Focus, suggestions: FamilyInput, reflection: Reflection };
const NAMES = { focus: 'Focus', suggestions: 'Family input', reflection: 'Reflection' };

export function WeekNotesScreen({ route: { params } }: ScreenProps<'WeekNotes'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const blank = blankWeek(params.monday);
  const editor = useEditor({
    noun: 'note on your week',
    schema: weekSchema,
    // A week's id is known before it is first saved, so notes that sync in meanwhile are merged too.
    saved: useRecord('weeks', params.monday) ?? blank,
    blank: () => blank,
    onSave: (record) => save([{ collection: 'weeks', record }], { message: `${NAMES[params.note]} saved` }),
    onSaved: go.back,
  });
  const Note = NOTES[params.note];
  return (
    <EditorScreen editor={editor}>
      <Header title={`Week of ${formatDay(params.monday)}`} />
      <Note {...editor} />
    </EditorScreen>
  );
}
