import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MarkPhotoSheet } from './MarkPhotoSheet';
import { Icon } from '../../components/Icon';
import { PhotoView } from '../../components/PhotoView';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { distinctName } from '../../domain/children';
import type { Photo } from '../../domain/records/photo';
import { joinWords } from '../../domain/text';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { assetsOf, type Page } from '../../pages/page';
import { selectChildren, selectProfile } from '../../store/people';
import { RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

/** What the privacy gate held back, and why. */
export function LeftOut({ reasons }: { reasons: string[] }): ReactNode {
  const styles = useStyles();
  if (reasons.length === 0) return null;
  return (
    <Inline top role="group" aria-label="Left out" style={styles.leftOut}>
      <Icon name="shield-checkmark" tone="green" />
      <Stack gap="xs" grow>
        <Text variant="label">Left out</Text>
        {reasons.map((reason) => (
          <Text key={reason} variant="detail" tone="secondary">
            {reason}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

/** The app cannot see faces, so she checks its marks against the photos. Tapping one corrects it. */
export function WhoIsMarked({ pages }: { pages: Page[] }): ReactNode {
  const styles = useStyles();
  const [markingId, setMarkingId] = useState<string>();
  const children = useAppSelector(selectChildren);
  const { logoPhotoId } = useAppSelector(selectProfile);
  const photos = useRecords('photos', assetsOf(pages).photoIds).filter(({ id }) => id !== logoPhotoId);

  function namesIn({ childIds }: Photo): string {
    if (childIds === null) return 'Not marked';
    const marked = children.filter(({ id }) => childIds.includes(id));
    return joinWords(marked.map((child) => distinctName(child, children))) || 'No children';
  }

  return (
    <>
      {photos.length > 0 && (
        <Stack gap="xs">
          <Text variant="overline" tone="muted">
            Marked in each photo · tap to correct
          </Text>
          <ScrollView horizontal contentContainerStyle={styles.marks}>
            {photos.map((photo) => (
              <Touchable
                key={photo.id}
                aria-label={`In this photo: ${namesIn(photo)}`}
                onPress={() => setMarkingId(photo.id)}
                style={styles.mark}
              >
                <PhotoView photoId={photo.id} style={styles.thumbnail} />
                <Text variant="caption" tone="secondary">
                  {namesIn(photo)}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </Stack>
      )}
      {markingId ? <MarkPhotoSheet photoId={markingId} onClose={() => setMarkingId(undefined)} /> : null}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  leftOut: { padding: SPACE.m, borderRadius: RADIUS.field, backgroundColor: palette.tint.green },
  marks: { gap: SPACE.s },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 220,
    gap: SPACE.s,
    padding: 3,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  thumbnail: { width: 40, height: 40, borderRadius: 9 },
}));
