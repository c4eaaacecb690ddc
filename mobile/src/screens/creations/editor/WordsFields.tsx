import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { promptFor, ROLES } from './roles';
import type { Desk } from './useDesk';
import { Chip } from '../../../components/Chip';
import { useInputStyles } from '../../../components/fields/Field';
import { Notice } from '../../../components/Notice';
import { Inline } from '../../../components/Stack';
import { Strip } from '../../../components/Strip';
import { sentenceStarters } from '../../../content/sentenceStarters';
import { quotationsIn } from '../../../domain/creations/blocks';
import type { Block, Creation } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { countOf, excerpt, joinWords } from '../../../domain/text';
import { useRecords } from '../../../hooks/useRecords';
import { useWide } from '../../../hooks/useWide';
import { usePalette } from '../../../theme/usePalette';
import { ChildChip } from '../ChildChip';

function useStarters({ role, childId }: Block, { childIds, tagIds, kind, templateId }: Creation): string[] {
  const names = useRecords('children', childId ? [childId] : childIds).map(({ firstName }) => firstName);
  const named = names.length === 1 || names.length === 2 ? joinWords(names) : 'the children';
  const who = templateId === 'story-letter' || kind === 'certificate' ? 'you' : named;
  return sentenceStarters({ role, tagIds, who, isNotice: kind === 'poster' });
}

/** A block's words, on a pad that fills the panel. A starter joins the page only once she writes on from it. */
export function WordsFields({ desk, block }: { desk: Desk; block: Block }): ReactNode {
  const { creation, changeBlock } = desk;
  const { id, role, text } = block;
  const look = useInputStyles();
  const palette = usePalette();
  const wide = useWide();
  const input = useRef<TextInput>(null);
  const [starter, setStarter] = useState<string>();
  const [caretPlaced, setCaretPlaced] = useState(false);
  const starters = useStarters(block, creation);
  const excess = text.trim().length - LIMITS.story;
  const followedBy = (words: string): string => `${text}${/\S$/.test(text) ? ' ' : ''}${words}`;

  function write(after: string): void {
    setStarter(undefined);
    changeBlock(id, () => ({ text: after }), { field: id, before: text, after });
  }

  function begin(words: string): void {
    setStarter(words);
    input.current?.focus();
  }

  const chips = [
    (role === 'child' || role === 'voice') && (
      <ChildChip
        key="child"
        label={role === 'child' ? 'Who is it about?' : 'Who said it?'}
        removable={role === 'voice'}
        value={block.childId}
        onChange={(childId) => changeBlock(id, () => ({ childId }))}
      />
    ),
    ...(role === 'voice' ? quotationsIn(creation.blocks) : []).map((words) => (
      <Chip key={`“${words}”`} label={`“${excerpt(words, 40)}”`} onPress={() => write(followedBy(words))} />
    )),
    ...starters.map((words) => <Chip key={words} label={`${words}…`} onPress={() => begin(words)} />),
  ].filter(Boolean);

  return (
    <>
      {excess > 0 && (
        <Notice
          kind="error"
          text={`This is ${countOf(excess, 'character')} too long for one part. Move the rest to another.`}
        />
      )}
      <View style={[look.box, look.focused, styles.pad, excess > 0 && look.invalid]}>
        <TextInput
          ref={input}
          aria-label={ROLES[role].name}
          placeholder={promptFor(block, creation)}
          placeholderTextColor={palette.muted}
          multiline
          autoFocus
          value={starter ? followedBy(`${starter} `) : text}
          selection={caretPlaced ? undefined : { start: text.length, end: text.length }}
          onChangeText={write}
          onFocus={() => setCaretPlaced(true)}
          style={[look.input, styles.words]}
        />
      </View>
      {chips.length > 0 && (wide ? <Inline wrap>{chips}</Inline> : <Strip>{chips}</Strip>)}
    </>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, minHeight: 72, maxHeight: 320 },
  // Out of the flow, or a phone would grow the pad with her words until the starters were out of view.
  words: { ...StyleSheet.absoluteFill, lineHeight: 22, verticalAlign: 'top' },
});
