import type { ReactNode } from 'react';

import { SOURCE_NAMES } from './wording';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { ChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { TextField } from '../../components/fields/TextField';
import { Gone } from '../../components/Gone';
import { Header } from '../../components/Header';
import { GOAL_TOPICS, INTEREST_TOPICS } from '../../content/topicNames';
import { today } from '../../domain/dates';
import { withFocus, type FocusKind } from '../../domain/ideas/focuses';
import { newId } from '../../domain/ids';
import { focusSchema, type Child } from '../../domain/records/child';
import { LIMITS } from '../../domain/records/fields';
import { fold } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';

const WORDS = {
  interest: { label: 'Interest', example: 'snails', topics: Object.values<string>(INTEREST_TOPICS) },
  goal: { label: 'Goal', example: 'learning to pour', topics: Object.values<string>(GOAL_TOPICS) },
};

function FocusForm({ child, kind, id }: { child: Child; kind: FocusKind; id?: string }): ReactNode {
  const go = useGo();
  const save = useSave();
  const { label, example, topics } = WORDS[kind];
  const focuses = child[`${kind}s`];
  const idOf = (text: string): string | undefined =>
    focuses.find((focus) => fold(focus.label) === fold(text))?.id;
  const editor = useEditor({
    noun: kind,
    schema: focusSchema,
    saved: focuses.find((focus) => focus.id === id),
    blank: () => ({ id: newId(), label: '', since: today(), source: 'observed' as const }),
    onSave: (focus) => {
      // Adding one that the child already has renews it, so its links are kept.
      const record = withFocus(child, { ...focus, kind, id: id ?? idOf(focus.label) ?? focus.id });
      return save([{ collection: 'children', record }], { message: `${label} saved` });
    },
    onSaved: go.back,
  });
  const { field } = editor;
  return (
    <EditorScreen editor={editor}>
      <Header title={`${child.firstName}’s ${kind}`} />
      <Card>
        <TextField label={label} placeholder={`Such as ${example}`} limit={LIMITS.line} {...field('label')} />
        <ChoiceField label="How you know" options={optionsOf(SOURCE_NAMES)} {...field('source')} />
        <DateField label="Since" max={today()} {...field('since')} />
      </Card>
      {!id && (
        <Card>
          <ChoiceField
            {...field('label')}
            label="Or choose one"
            error={undefined}
            options={topics.filter((name) => !idOf(name)).map((name) => ({ value: name, label: name }))}
          />
        </Card>
      )}
    </EditorScreen>
  );
}

export function FocusEditorScreen({ route: { params } }: ScreenProps<'FocusEditor'>): ReactNode {
  const child = useRecord('children', params.childId);
  return child ? (
    <FocusForm child={child} kind={params.kind} id={params.id} />
  ) : (
    <Gone collection="children" />
  );
}
