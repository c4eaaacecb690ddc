import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { WeekdaysField } from '../../components/fields/ChoiceField';
import { PhotoField } from '../../components/fields/PhotoField';
import { TextField } from '../../components/fields/TextField';
import { DEFAULT_PROFILE, PROFILE_ID, profileSchema } from '../../domain/records/profile';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

export function ProfileEditorScreen(): ReactNode {
  const go = useGo();
  const save = useSave();
  const editor = useEditor({
    noun: 'change to your details',
    schema: profileSchema,
    saved: useRecord('profile', PROFILE_ID),
    blank: () => DEFAULT_PROFILE,
    onSave: (record) => save([{ collection: 'profile', record }], { message: 'Details saved' }),
    onSaved: go.back,
  });
  const { values, field, set } = editor;
  return (
    <EditorScreen editor={editor}>
      <Card>
        <TextField label="Your name" {...field('displayName')} autoCapitalize="words" autoComplete="name" />
        <TextField
          label="Service name"
          hint="Shown on your programs, stories and certificates."
          {...field('serviceName')}
          autoCapitalize="words"
        />
        <TextField label="Country" {...field('country')} autoCapitalize="words" />
        <PhotoField
          label="Logo"
          most={1}
          editor={editor}
          childIds={[]}
          png
          value={values.logoPhotoId ? [values.logoPhotoId] : []}
          onChange={([photoId]) => set('logoPhotoId', photoId)}
        />
        <WeekdaysField label="Days you work" {...field('workingDays')} />
      </Card>
    </EditorScreen>
  );
}
