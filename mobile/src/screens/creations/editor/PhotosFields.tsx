import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CropSheet } from './CropSheet';
import { PhotoSources } from './PhotoSources';
import { TOO_SMALL } from './roles';
import type { Desk, Typing } from './useDesk';
import { Button, IconButton } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { PhotoView } from '../../../components/PhotoView';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { shifted } from '../../../domain/creations/blocks';
import { placed } from '../../../domain/creations/crop';
import { upserted } from '../../../domain/lists';
import { PHOTOS_PER_BLOCK, type Block, type PlacedPhoto } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { hintFor, templateOf } from '../../../pages/creations/catalogue';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import type { Page } from '../../../pages/page';
import { RADIUS } from '../../../theme/tokens';

export function PhotosFields({ desk, pages, block }: { desk: Desk; pages: Page[]; block: Block }): ReactNode {
  const { creation, change, editor } = desk;
  const { photos } = block;
  const [adjustingId, setAdjustingId] = useState<string>();
  const adjusting = photos.find(({ photoId }) => photoId === adjustingId);
  const small = smallPhotoIds(pages);
  const room = PHOTOS_PER_BLOCK - photos.length;

  const put = (next: PlacedPhoto[], typing?: Typing): void =>
    change({ blocks: upserted(creation.blocks, { ...block, photos: uniqBy(next, 'photoId') }) }, typing);
  const replace = (photo: PlacedPhoto, typing?: Typing): void =>
    put(
      photos.map((other) => (other.photoId === photo.photoId ? photo : other)),
      typing,
    );

  return (
    <>
      {photos.map((photo, index) => {
        const { photoId, caption, rotation } = photo;
        const name = `photo ${index + 1}`;
        return (
          <Stack key={photoId} gap="xs">
            <Inline gap="m" top>
              <PhotoView
                photoId={photoId}
                style={[styles.thumbnail, { transform: [{ rotate: `${rotation}deg` }] }]}
              />
              <Stack grow>
                <TextField
                  label={`Caption for ${name}`}
                  value={caption}
                  limit={LIMITS.line}
                  onChange={(after) =>
                    replace({ ...photo, caption: after }, { field: photoId, before: caption, after })
                  }
                />
              </Stack>
            </Inline>
            <Inline gap="none">
              <Button
                label="Crop and rotate"
                name={`Crop and rotate ${name}`}
                icon="crop"
                variant="plain"
                small
                onPress={() => setAdjustingId(photoId)}
              />
              <View style={styles.gap} />
              <IconButton
                label={`Move ${name} earlier`}
                icon="chevron-up"
                disabled={index === 0}
                onPress={() => put(shifted(photos, index, -1))}
              />
              <IconButton
                label={`Move ${name} later`}
                icon="chevron-down"
                disabled={photo === photos.at(-1)}
                onPress={() => put(shifted(photos, index, 1))}
              />
              <IconButton
                label={`Remove ${name}`}
                icon="close"
                danger
                onPress={() => put(photos.filter((other) => other !== photo))}
              />
            </Inline>
            {small.includes(photoId) && (
              <Notice kind="warning" text={`${TOO_SMALL}. Zoom out, or use a larger copy.`} />
            )}
          </Stack>
        );
      })}
      {(photos.length === 0 || room === 0) && (
        <Text variant="detail" tone="muted">
          {room === 0
            ? `A part holds ${PHOTOS_PER_BLOCK} photos. Add another part for more.`
            : hintFor(templateOf(creation), 'photos')}
        </Text>
      )}
      {room > 0 && (
        <PhotoSources
          label="Add photos"
          editor={editor}
          place={String(creation.blocks.indexOf(block))}
          childId={creation.childIds.length === 1 ? creation.childIds[0] : undefined}
          room={room}
          onAdd={(photoIds) => put([...photos, ...photoIds.map((id) => placed(id))])}
        />
      )}
      {adjusting && (
        <CropSheet
          value={adjusting}
          pages={pages}
          onChange={replace}
          onClose={() => setAdjustingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 76, borderRadius: RADIUS.field },
  gap: { flexGrow: 1 },
});
