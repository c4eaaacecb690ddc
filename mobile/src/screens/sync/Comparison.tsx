import difference from 'lodash/difference';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNameOf } from './useNames';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/PhotoGallery';
import { Grid, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Filed } from '../../domain/collections';
import type { Conflict } from '../../domain/conflicts/choices';
import { differences } from '../../domain/conflicts/differences';
import { contentOf, type Stored } from '../../domain/stored';
import { summarise } from '../../domain/summary';
import { countOf } from '../../domain/text';
import { useWide } from '../../hooks/useWide';
import { FONT, RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const HUES = { Later: 'violet', Earlier: 'amber' } as const;

function Side({ name, children }: { name: keyof typeof HUES; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs" style={[styles.side, { backgroundColor: usePalette().tint[HUES[name]] }]}>
      <Text variant="overline" tone={HUES[name]}>
        {name}
      </Text>
      {children}
    </Stack>
  );
}

/** The lines, with the stretch that the other version lacks in bold. */
function Words({ lines, other, none }: { lines: string[]; other: string[]; none: string }): ReactNode {
  if (lines.length === 0) return <Text tone="secondary">{none}</Text>;
  const [own = [], theirs = []] = [lines, other].map((text) => text.join('\n').split(/(\s+)/));
  const start = takeWhile(own, (word, index) => word === theirs[index]).length;
  const end =
    own.length -
    takeRightWhile(
      own,
      (word, index) => index >= start && word === theirs.slice(start).at(index - own.length),
    ).length;
  const related = start > 0 || end < own.length;
  return (
    <Text selectable>
      {own.slice(0, start).join('')}
      <Text style={related && styles.changed}>{own.slice(start, end).join('')}</Text>
      {own.slice(end).join('')}
    </Text>
  );
}

/** The fields that differ, side by side. Where the later version is a deletion, all that the earlier one holds. */
export function Comparison({ collection, copy, original }: Conflict): ReactNode {
  const wide = useWide();
  const nameOf = useNameOf();
  const [laterPhotos = [], earlierPhotos = []] = [original, copy].map(
    (record: Stored | undefined) => record && summarise({ collection, record } as Filed).photoIds,
  );
  const onlyPhotos = [difference(laterPhotos, earlierPhotos), difference(earlierPhotos, laterPhotos)];
  const noneOf = (inBoth: number): string => (inBoth > 0 ? 'Nothing more' : 'Nothing');

  const fields = differences(original ? contentOf(original) : {}, contentOf(copy), nameOf).map(
    ({ label, later, earlier, inBoth }) => ({
      label,
      inBoth,
      sides: [later, earlier].map((lines, index) => (
        <Words key={index} lines={lines} other={lines === later ? earlier : later} none={noneOf(inBoth)} />
      )),
      alike: later.join() === earlier.join(),
    }),
  );
  if (onlyPhotos.flat().length > 0) {
    const inBoth = difference(earlierPhotos, ...onlyPhotos).length;
    const sides = onlyPhotos.map((photoIds, index) =>
      photoIds.length > 0 ? (
        <PhotoGallery key={index} photoIds={photoIds} />
      ) : (
        <Text key={index} tone="secondary">
          {noneOf(inBoth)}
        </Text>
      ),
    );
    fields.push({ label: 'Photos', inBoth, sides, alike: false });
  }

  if (fields.length === 0) return <Notice text="The two versions now read the same, so keep either." />;
  return fields.map(({ label, sides: [later, earlier], inBoth, alike }) => (
    <Card key={label} title={label}>
      {original ? (
        <Grid columns={wide ? 2 : 1} gap="s">
          <Side name="Later">{later}</Side>
          <Side name="Earlier">{earlier}</Side>
        </Grid>
      ) : (
        earlier
      )}
      {(alike || inBoth > 0) && (
        <Text variant="detail" tone="muted">
          {alike
            ? 'The words are the same. Only the pictures or the arrangement differ.'
            : `${countOf(inBoth, 'other is', 'others are')} the same in both.`}
        </Text>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, padding: SPACE.m, borderRadius: RADIUS.field },
  changed: { fontFamily: FONT.bold },
});
