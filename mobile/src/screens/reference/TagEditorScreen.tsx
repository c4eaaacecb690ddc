import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { TextField } from '../../components/fields/TextField';
import { newId } from '../../domain/ids';
import { LIMITS } from '../../domain/records/fields';
import { tagSchema } from '../../domain/records/tag';
import { fold } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { selectTags } from '../../store/tags';

export function TagEditorScreen({ route: { params } }: ScreenProps<'TagEditor'>): ReactNode {
  const { frameworkId } = params;
  const go = useGo();
  const save = useSave();
  const siblings = useAppSelector(selectTags).filter((tag) => tag.frameworkId === frameworkId);
  const editor = useEditor({
    noun: 'tag',
    schema: tagSchema.refine(
      ({ id, code }) => !siblings.some((tag) => tag.id !== id && fold(tag.code) === fold(code)),
      {
        path: ['code'],
        error: 'Another tag in this framework has that code',
      },
    ),
    saved: useRecord('tags', params.id),
    blank: () => ({ id: newId(), frameworkId, code: '', label: '', description: '' }),
    onSave: (record) => save([{ collection: 'tags', record }], { message: 'Tag saved' }),
    onSaved: go.back,
  });
  return (
    <EditorScreen editor={editor}>
      <Card>
        <TextField
          label="Code"
          placeholder="Such as W1"
          {...editor.field('code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField label="Label" placeholder="Such as Wellbeing" {...editor.field('label')} />
        <TextField label="Description" lines={3} limit={LIMITS.note} {...editor.field('description')} />
      </Card>
    </EditorScreen>
  );
}
