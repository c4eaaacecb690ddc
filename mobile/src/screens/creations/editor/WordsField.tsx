import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/fields/TextField';
import { sentenceStarters } from '../../../content/sentenceStarters';
import { quotationsIn } from '../../../domain/creations/blocks';
import { upserted } from '../../../domain/lists';
import type { Block, BlockRole } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { excerpt, joinWords } from '../../../domain/text';
import { useRecords } from '../../../hooks/useRecords';
import { Strip } from '../Strip';
import type { Desk } from './useDesk';

const LABELS: Partial<Record<BlockRole, string>> = {
  outcomes: 'Anything to add?',
  list: 'One item on each line',
  steps: 'One step on each line',
  private: 'Only you see this. It never prints.',
};

/** A block's words, with ways to begin. A starter joins the page only once she writes on from it. */
export function WordsField({ desk, block, hint }: { desk: Desk; block: Block; hint: string }): ReactNode {
  const { blocks, childIds, tagIds, kind, templateId } = desk.creation;
  const { id, role, text, childId } = block;
  const input = useRef<TextInput>(null);
  const [starter, setStarter] = useState<string>();
  const [caretPlaced, setCaretPlaced] = useState(false);
  const names = useRecords('children', childId ? [childId] : childIds).map(({ firstName }) => firstName);
  const named = names.length === 1 || names.length === 2 ? joinWords(names) : 'the children';
  const who = templateId === 'story-letter' || kind === 'certificate' ? 'you' : named;
  const starters = sentenceStarters({ role, tagIds, who, isNotice: kind === 'poster' });
  const quotations = role === 'voice' ? quotationsIn(blocks) : [];
  const label = LABELS[role] ?? hint;
  const followedBy = (words: string): string => `${text}${/\S$/.test(text) ? ' ' : ''}${words}`;

  function write(after: string): void {
    setStarter(undefined);
    desk.change({ blocks: upserted(blocks, { ...block, text: after }) }, { field: id, before: text, after });
  }

  function begin(words: string): void {
    setStarter(words);
    input.current?.focus();
  }

  return (
    <>
      <TextField
        ref={input}
        label={label}
        placeholder={hint.includes('\n') ? hint : undefined}
        value={starter ? followedBy(`${starter} `) : text}
        onChange={write}
        lines={role === 'heading' ? 1 : 3}
        limit={LIMITS.story}
        autoFocus={role !== 'outcomes'}
        selection={caretPlaced ? undefined : { start: text.length, end: text.length }}
        onFocus={() => setCaretPlaced(true)}
      />
      {starters.length + quotations.length > 0 && (
        <Strip>
          {quotations.map((words) => (
            <Chip key={words} label={`“${excerpt(words, 40)}”`} onPress={() => write(followedBy(words))} />
          ))}
          {starters.map((words) => (
            <Chip key={words} label={`${words}…`} onPress={() => begin(words)} />
          ))}
        </Strip>
      )}
    </>
  );
}
