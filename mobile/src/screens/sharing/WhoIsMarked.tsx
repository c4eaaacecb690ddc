import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Gate } from './useGate';
import { PhotoView } from '../../components/PhotoView';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { distinctName } from '../../domain/children';
import type { Photo } from '../../domain/records/photo';
import { joinWords } from '../../domain/text';
import { useAppSelector, useRecords } from '../../hooks/useRecords';
import { selectChildren, selectProfile } from '../../store/people';
import { RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

/** The app cannot see faces, so she checks its marks against the photos. Tapping one corrects it. */
export function WhoIsMarked({ photoIds, gate }: { photoIds: string[]; gate: Gate }): ReactNode {
  const styles = useStyles();
  const children = useAppSelector(selectChildren);
  const { logoPhotoId } = useAppSelector(selectProfile);
  const isPortrait = ({ id }: Photo): boolean => children.some(({ photoId }) => photoId === id);
  const photos = sortBy(useRecords('photos', photoIds), isPortrait).filter(({ id }) => id !== logoPhotoId);

  function namesIn({ childIds }: Photo): string {
    if (childIds === null) return 'Not marked';
    const marked = children.filter(({ id }) => childIds.includes(id));
    return joinWords(marked.map((child) => distinctName(child, children))) || 'No children';
  }

  if (photos.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="overline" tone="muted">
        Who is in each photo · tap to correct
      </Text>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.marks}
        renderItem={({ item: photo }) => (
          <Touchable
            aria-label={`In this photo: ${namesIn(photo)}`}
            onPress={() => gate.mark(photo.id)}
            style={styles.mark}
          >
            <PhotoView photoId={photo.id} style={styles.thumbnail} />
            <Text variant="caption" tone="secondary">
              {namesIn(photo)}
            </Text>
          </Touchable>
        )}
      />
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  marks: { gap: SPACE.s },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 240,
    gap: SPACE.s,
    padding: 3,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  thumbnail: { width: 48, height: 48, borderRadius: 9 },
}));
