import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EditorScreen } from '../../components/EditorScreen';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { TagField } from '../../components/fields/TagField';
import { TextField } from '../../components/fields/TextField';
import { Inline } from '../../components/Stack';
import { REFLECTION_PROMPTS } from '../../content/reflectionPrompts';
import { LIMITS } from '../../domain/records/fields';
import { blankReflection, reflectionSchema } from '../../domain/records/reflection';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';

export function ReflectionEditorScreen({ route }: ScreenProps<'ReflectionEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const editor = useEditor({
    noun: 'reflection',
    schema: reflectionSchema,
    saved: useRecord('reflections', route.params.id),
    blank: blankReflection,
    onSave: (record) => save([{ collection: 'reflections', record }], { message: 'Reflection saved' }),
    onSaved: go.back,
  });
  const { values, field, set } = editor;
  const unasked = REFLECTION_PROMPTS.filter(({ question }) => !values.text.includes(question));
  return (
    <EditorScreen editor={editor}>
      <Card>
        <TextField label="Title" limit={LIMITS.line} {...field('title')} />
        <TextField label="Your reflection" lines={8} limit={LIMITS.story} {...field('text')} />
        {unasked.length > 0 && (
          <Field label="Go deeper" hint="Tap one to add its question to your reflection.">
            <Inline wrap>
              {unasked.map(({ label, question }) => (
                <Chip
                  key={label}
                  label={label}
                  onPress={() => set('text', `${values.text.trimEnd()}\n\n${question}\n`.trimStart())}
                />
              ))}
            </Inline>
          </Field>
        )}
      </Card>
      <Card>
        <DateField label="Date" {...field('date')} />
        <TagField label="Tags" frameworkId="nqs" {...field('tagIds')} />
      </Card>
    </EditorScreen>
  );
}
