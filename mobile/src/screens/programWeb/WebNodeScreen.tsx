import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import { ColourField } from './ColourField';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EditorScreen } from '../../components/EditorScreen';
import { ChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import { Field } from '../../components/fields/Field';
import { PlanPicker } from '../../components/fields/PlanPicker';
import { TagField } from '../../components/fields/TagField';
import { TextField } from '../../components/fields/TextField';
import { Gone } from '../../components/Gone';
import { Inline } from '../../components/Stack';
import { sprout, withNode, withoutNode } from '../../domain/programWeb';
import { LIMITS } from '../../domain/records/fields';
import { NODE_KIND_NAMES, nodeSchema, type ProgramWeb, type WebNode } from '../../domain/records/programWeb';
import { tagText } from '../../domain/tags';
import { excerpt } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { selectTagsById } from '../../store/tags';

function NodeEditor({ web, id, parentId }: Routes['WebNode'] & { web: ProgramWeb }): ReactNode {
  const go = useGo();
  const save = useSave();
  const tags = useAppSelector(selectTagsById);
  const [linking, setLinking] = useState(false);
  const saved = web.nodes.find((node) => node.id === id);
  const editor = useEditor({
    noun: 'branch of a web',
    schema: nodeSchema,
    saved,
    blank: () => sprout(web, parentId),
    onSave: (node) => {
      const tagId = node.kind === 'outcome' ? node.tagId : undefined;
      return save([{ collection: 'programWebs', record: withNode(web, { ...node, tagId }) }]);
    },
    onSaved: go.back,
  });
  const { values, field, set } = editor;
  const plan = useRecord('plans', values.planId);

  /** The name follows the tag, unless she has written her own. */
  function retag(tagId: string | undefined): void {
    const nameOf = (each = ''): string => (tags[each] ? excerpt(tagText(tags[each]), LIMITS.name) : '');
    if (['', nameOf(values.tagId)].includes(values.label)) set('label', nameOf(tagId));
    set('tagId', tagId);
  }

  function remove(node: WebNode): Promise<boolean> {
    editor.discard();
    go.back();
    return save([{ collection: 'programWebs', record: withoutNode(web, node) }], {
      message: 'Branch deleted',
      undo: true,
    });
  }

  return (
    <EditorScreen
      editor={editor}
      secondary={saved && { label: 'Delete', danger: true, onPress: () => remove(saved) }}
    >
      <Card>
        <ChoiceField label="Kind" options={optionsOf(NODE_KIND_NAMES)} {...field('kind')} />
        {values.kind === 'outcome' && (
          <TagField
            label="Outcome"
            value={compact([values.tagId])}
            onChange={(tagIds) => retag(tagIds.at(-1))}
          />
        )}
        <TextField label="Name" limit={LIMITS.name} autoFocus={!saved} {...field('label')} />
        <ColourField label="Colour" {...field('color')} />
        <Field label="Plan">
          <Inline>
            {plan ? (
              <Chip label={plan.title} removable onPress={() => set('planId', undefined)} />
            ) : (
              <Chip label="Link a plan" icon="link" onPress={() => setLinking(true)} />
            )}
          </Inline>
        </Field>
      </Card>
      {linking && (
        <PlanPicker
          onPick={(planId) => {
            set('planId', planId);
            setLinking(false);
          }}
          onClose={() => setLinking(false)}
        />
      )}
    </EditorScreen>
  );
}

export function WebNodeScreen({ route: { params } }: ScreenProps<'WebNode'>): ReactNode {
  const web = useRecord('programWebs', params.webId);
  return web ? <NodeEditor {...params} web={web} /> : <Gone collection="programWebs" />;
}
