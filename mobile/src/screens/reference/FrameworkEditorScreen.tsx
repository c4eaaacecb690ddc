import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { TextField } from '../../components/fields/TextField';
import { newId } from '../../domain/ids';
import { frameworkSchema } from '../../domain/records/tag';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { selectProfile } from '../../store/people';

export function FrameworkEditorScreen({ route }: ScreenProps<'FrameworkEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const { country } = useAppSelector(selectProfile);
  const saved = useRecord('frameworks', route.params.id);
  const editor = useEditor({
    noun: 'framework',
    schema: frameworkSchema,
    saved,
    blank: () => ({ id: newId(), name: '', country }),
    onSave: (record) => save([{ collection: 'frameworks', record }], { message: 'Framework saved' }),
    onSaved: ({ id }) => (saved ? go.back() : go.replace('Framework', { id })),
  });
  return (
    <EditorScreen editor={editor}>
      <Card>
        <TextField
          label="Name"
          placeholder="Such as Te Whāriki"
          {...editor.field('name')}
          autoCapitalize="words"
        />
        <TextField label="Country" {...editor.field('country')} autoCapitalize="words" />
      </Card>
    </EditorScreen>
  );
}
