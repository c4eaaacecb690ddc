import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Gate } from './useGate';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PhotoView } from '../../components/PhotoView';
import { Grid, Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { distinctName } from '../../domain/children';
import { today } from '../../domain/dates';
import { keyOf, type Question } from '../../domain/privacy/cleared';
import { countOf } from '../../domain/text';
import { useSave } from '../../hooks/useSave';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const AT_A_TIME = 3;
const SEEN = { display: 'by other families and on your wall', social: 'on social media' };

type Asking<Kind> = { question: Question & { kind: Kind }; gate: Gate };

function ConsentQuestion({ question: { childId, consent }, gate }: Asking<'consent'>): ReactNode {
  const save = useSave();
  const child = gate.known.children.find(({ id }) => id === childId);
  if (!child) return null;
  const name = distinctName(child, gate.known.children);
  const answer = (given: boolean): Promise<boolean> => {
    const record = { ...child, consents: { ...child.consents, [consent]: { given, on: today() } } };
    const message = `Recorded ${given ? 'yes' : 'no'} for ${name}`;
    return save([{ collection: 'children', record }], { evenIfReadOnly: true, message, undo: true });
  };
  return (
    <Stack gap="s">
      <Inline gap="m">
        <Avatar person={child} />
        <Text>
          Has {name}’s family agreed to a first name and photos being seen {SEEN[consent]}?
        </Text>
      </Inline>
      <Grid columns={2} gap="s">
        <Button label="No" name={`No for ${name}`} variant="soft" small onPress={() => answer(false)} />
        <Button label="Yes" name={`Yes for ${name}`} variant="soft" small onPress={() => answer(true)} />
      </Grid>
    </Stack>
  );
}

function WordQuestion({ question: { kind, word, passage }, gate }: Asking<'name' | 'health'>): ReactNode {
  const [before, after] = passage.split(`[${word}]`);
  return (
    <Stack gap="s">
      <Text>
        {kind === 'name' ? `Is “${word}” someone’s name here?` : `Is this about ${word}’s health or care?`}
      </Text>
      <Text tone="secondary" variant="detail">
        {after === undefined ? (
          `“${passage}”`
        ) : (
          <>
            “{before && `…${before}`}
            <Text variant="label" tone="amber">
              {word}
            </Text>
            {/[.!?]$|^$/.test(after) ? after : `${after}…`}”
          </>
        )}
      </Text>
      <Grid columns={2} gap="s">
        <Button label="No, keep it" variant="soft" small onPress={() => gate.decide(passage, 'keep')} />
        <Button
          label="Yes, take it out"
          variant="soft"
          small
          onPress={() => gate.decide(passage, 'remove')}
        />
      </Grid>
    </Stack>
  );
}

/** What the privacy gate needs to know, a few questions at a time. */
export function Questions({ questions, gate }: { questions: Question[]; gate: Gate }): ReactNode {
  const { amber } = usePalette();
  const count = countOf(questions.length, 'question');

  function ask(question: Question): ReactNode {
    const key = keyOf(question);
    if (question.kind === 'consent') return <ConsentQuestion key={key} question={question} gate={gate} />;
    if (question.kind !== 'photo') return <WordQuestion key={key} question={question} gate={gate} />;
    return (
      <Inline key={key} gap="m">
        <PhotoView photoId={question.photoId} style={styles.photo} />
        <Stack grow>
          <Text>Who is in this photo?</Text>
        </Stack>
        <Button label="Choose" variant="soft" small onPress={() => gate.mark(question.photoId)} />
      </Inline>
    );
  }

  if (questions.length === 0) return null;
  if (!gate.waitsOn(questions)) {
    return <Notice text={`${count} left for later.`} action={{ label: 'Answer', onPress: gate.unskip }} />;
  }
  return (
    <Card title={`${count} before it leaves`} style={{ borderColor: amber }}>
      {questions.slice(0, AT_A_TIME).map(ask)}
      <Button
        label="Not sure: leave out for now"
        variant="plain"
        small
        onPress={() => gate.skip(questions)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: RADIUS.field } });
