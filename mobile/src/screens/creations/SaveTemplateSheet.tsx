import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from './Thumbnail';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { NO_MATERIAL } from '../../domain/creations/material';
import { namesAChild, ownTemplateFrom } from '../../domain/creations/ownTemplate';
import { startCreation } from '../../domain/creations/start';
import { ownTemplateSchema, type Creation } from '../../domain/records/creation';
import { useFields } from '../../hooks/useFields';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { selectChildren } from '../../store/people';

const THUMBNAIL = 120;

export function SaveTemplateSheet({
  creation,
  onClose,
}: {
  creation: Creation;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const children = useAppSelector(selectChildren);
  const template = useMemo(() => ownTemplateFrom(creation, children), [creation, children]);
  const sample = useMemo(() => startCreation(template, NO_MATERIAL), [template]);
  const { form, field } = useFields(
    ownTemplateSchema.refine(({ name }) => !namesAChild(name, children), {
      path: ['name'],
      error: 'Leave children’s names out of a template’s name',
    }),
    template,
  );
  const submit = form.handleSubmit(async (record) => {
    if (await save([{ collection: 'templates', record }], { message: 'Saved with your templates' }))
      onClose();
  });

  return (
    <Sheet
      title="Save as my template"
      onClose={onClose}
      footer={<Button label="Save template" onPress={submit} />}
    >
      <TextField label="Template name" {...field('name')} />
      <Inline gap="l">
        <View style={{ width: THUMBNAIL }}>
          <Thumbnail creation={sample} width={THUMBNAIL} hints />
        </View>
        <Text tone="secondary">
          It keeps the design, the parts and your general wording. Children’s names, words and photos are left
          out.
        </Text>
      </Inline>
    </Sheet>
  );
}
