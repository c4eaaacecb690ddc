import { useMemo, useState, type ReactNode } from 'react';

import { SourceRow } from './SourceRow';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { Grid, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CreationSource } from '../../../domain/creations/material';
import { hasOwnWords } from '../../../domain/creations/ownTemplate';
import { CREATION_KINDS, type OwnTemplate } from '../../../domain/records/creation';
import { useGo } from '../../../hooks/useGo';
import { useRecordsState } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { TEMPLATES } from '../../../pages/creations/catalogue';
import { selectSample } from '../../../store/creations';
import { selectLikelySource } from '../../../store/creationSources';
import { selectAll } from '../../../store/selectors';
import { KINDS } from '../kinds';
import { Thumbnail, useThumbnailGrid } from '../Thumbnail';

const KIND_OPTIONS = CREATION_KINDS.map((value) => ({ value, label: KINDS[value].name }));

type ChoiceProps = { id: string; name: string; description: string; from?: CreationSource; width: number };

function TemplateChoice({ id, name, description, from, width }: ChoiceProps): ReactNode {
  const go = useGo();
  const state = useRecordsState();
  const sample = useMemo(() => selectSample(state, id, from), [state, id, from]);
  return (
    <Touchable onPress={() => go.replace('CreationEditor', { templateId: id, from })}>
      <Stack gap="s">
        <Thumbnail creation={sample} width={width} hints />
        <Stack gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        </Stack>
      </Stack>
    </Touchable>
  );
}

function OwnChoice({
  template: { id, name },
  ...filling
}: Pick<ChoiceProps, 'from' | 'width'> & { template: OwnTemplate }): ReactNode {
  const save = useSave();
  const remove = (): unknown =>
    save([{ collection: 'templates', deleteId: id }], { message: 'Template deleted', undo: true });
  return (
    <Stack gap="none">
      <TemplateChoice id={id} name={name} description="Your own template" {...filling} />
      <Button
        label="Delete"
        name={`Delete the template ${name}`}
        icon="trash-outline"
        variant="plain"
        small
        danger
        onPress={remove}
      />
    </Stack>
  );
}

export function NewCreationScreen({ route: { params } }: ScreenProps<'NewCreation'>): ReactNode {
  const state = useRecordsState();
  const { columns, width } = useThumbnailGrid(230);
  const [kind, setKind] = useState(params.kind ?? 'story');
  // Until she chooses, each kind starts from what it is usually made of.
  const [chosen, setChosen] = useState<{ from?: CreationSource } | undefined>(params.from && params);
  const likely = useMemo(() => selectLikelySource(state, kind), [state, kind]);
  const from = chosen ? chosen.from : likely;
  const own = selectAll(state, 'templates');

  return (
    <Screen wide>
      <Segmented options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {(kind !== 'certificate' || chosen) && (
        <SourceRow value={from} onChange={(source) => setChosen({ from: source })} />
      )}
      <Grid columns={columns}>
        {own
          .filter((template) => template.kind === kind)
          .map((template) => (
            <OwnChoice
              key={template.id}
              template={template}
              from={chosen || !hasOwnWords(template) ? from : undefined}
              width={width}
            />
          ))}
        {TEMPLATES.filter((template) => template.kind === kind).map((template) => (
          <TemplateChoice key={template.id} {...template} from={from} width={width} />
        ))}
      </Grid>
    </Screen>
  );
}
