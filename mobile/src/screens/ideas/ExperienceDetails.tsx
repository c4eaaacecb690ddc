import capitalize from 'lodash/capitalize';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HAZARD_NAMES } from './wording';
import { Card } from '../../components/Card';
import { Passage } from '../../components/Section';
import { Inline, Stack } from '../../components/Stack';
import { TagPills } from '../../components/TagPills';
import { Text } from '../../components/Text';
import { ALLERGEN_NAMES } from '../../domain/records/allergens';
import { AGE_BANDS, AGE_NAMES, type Experience } from '../../domain/records/experience';
import { joinWords } from '../../domain/text';

function ListCard({
  title,
  lines,
  numbered,
}: {
  title: string;
  lines: string[];
  numbered?: boolean;
}): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Card title={title}>
      <Stack gap="s">
        {lines.map((line, place) => (
          <Inline key={place} top>
            <Text aria-hidden tone="violet" style={styles.marker}>
              {numbered ? `${place + 1}.` : '•'}
            </Text>
            <Text selectable>{line}</Text>
          </Inline>
        ))}
      </Stack>
    </Card>
  );
}

function PassagesCard({
  title,
  passages,
}: {
  title: string;
  passages: { label: string; text: string }[];
}): ReactNode {
  if (passages.length === 0) return null;
  return (
    <Card title={title}>
      {passages.map((passage, place) => (
        <Passage key={place} {...passage} />
      ))}
    </Card>
  );
}

export function ExperienceDetails({ experience }: { experience: Experience }): ReactNode {
  const { variations, hazards, allergens, intention, tagIds } = experience;
  return (
    <>
      <ListCard title="You will need" lines={experience.materials} />
      <ListCard title="What to do" lines={experience.steps} numbered />
      <PassagesCard
        title="For each age"
        passages={AGE_BANDS.filter((age) => age in variations).map((age) => ({
          label: AGE_NAMES[age],
          text: variations[age] || 'As written.',
        }))}
      />
      <PassagesCard
        title="Take care"
        passages={hazards.map(({ kind, note }) => ({
          label: HAZARD_NAMES[kind],
          text: note || 'Stay close.',
        }))}
      />
      <PassagesCard
        title="Allergens and substitutes"
        passages={Object.entries(groupBy(allergens, ({ substitute = '' }) => substitute)).map(
          ([substitute, alike]) => ({
            label: capitalize(joinWords(alike.map(({ allergen }) => ALLERGEN_NAMES[allergen]))),
            text:
              substitute ||
              'There is no substitute, so this is never suggested when a child with that allergy is here.',
          }),
        )}
      />
      {(intention !== '' || tagIds.length > 0) && (
        <Card title="Learning intention">
          {intention ? <Text selectable>{intention}</Text> : null}
          <TagPills tagIds={tagIds} />
        </Card>
      )}
      <ListCard title="Questions to ask" lines={experience.questions} />
      <ListCard title="What to look for" lines={experience.lookFor} />
      <ListCard title="Take it further" lines={experience.extensions} />
    </>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 16, flexShrink: 0 } });
