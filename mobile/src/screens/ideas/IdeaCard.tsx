import { memo, type ReactNode } from 'react';

import { LEVEL } from './CardList';
import { Cautions } from './Cautions';
import { lookOf } from './looks';
import { useIdeaActions } from './useIdeaActions';
import { Why } from './Why';
import { factsOf } from './wording';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Day } from '../../domain/dates';
import type { Idea } from '../../domain/ideas/idea';
import { useGo } from '../../hooks/useGo';

/** What an experience is, why it is suggested and what to watch for that day. */
export function IdeaSummary({ idea: { experience, why, cautions } }: { idea: Idea }): ReactNode {
  return (
    <Stack gap="s">
      <Inline gap="m">
        <IconDisc {...lookOf(experience)} square />
        <Stack grow gap="none">
          <Text variant="heading">{experience.title}</Text>
          <Text variant="detail" tone="muted">
            {factsOf(experience)}
          </Text>
        </Stack>
      </Inline>
      {experience.summary ? <Text tone="secondary">{experience.summary}</Text> : null}
      <Why text={why} />
      <Cautions cautions={cautions} />
    </Stack>
  );
}

export const IdeaCard = memo(function IdeaCard({ idea, date }: { idea: Idea; date: Day }): ReactNode {
  const go = useGo();
  const { id, title } = idea.experience;
  const { plan, favourite } = useIdeaActions(idea, date);
  return (
    <Card style={LEVEL}>
      <Touchable style={LEVEL} onPress={() => go.to('Experience', { id, date })}>
        <IdeaSummary idea={idea} />
      </Touchable>
      <Inline>
        <Button {...plan} name={`Plan it: ${title}`} variant="soft" small grow />
        <IconButton {...favourite} label={`${favourite.label}: ${title}`} tone="pink" />
      </Inline>
    </Card>
  );
});
