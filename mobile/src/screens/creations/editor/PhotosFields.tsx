import { useState, type ReactNode } from 'react';

import { CropSheet } from './CropSheet';
import { PhotoSources } from './PhotoSources';
import { promptFor, TOO_SMALL } from './roles';
import type { Desk, Typing } from './useDesk';
import { Button, IconButton } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { PhotoView } from '../../../components/PhotoView';
import { Grid, Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { shifted, withPhotos } from '../../../domain/creations/blocks';
import { PHOTOS_PER_BLOCK, type Block, type PlacedPhoto } from '../../../domain/records/creation';
import { LIMITS } from '../../../domain/records/fields';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import type { Page } from '../../../pages/page';
import { RADIUS } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';

type Props = { desk: Desk; pages: Page[]; block: Block };

/** The block's photos in a row, and the caption and tools of the one that she has picked. */
function PhotoFields({ desk, pages, block, photo }: Props & { photo: PlacedPhoto }): ReactNode {
  const styles = useStyles();
  const [cropping, setCropping] = useState(false);
  const { id, photos } = block;
  const { photoId, caption } = photo;
  const index = photos.indexOf(photo);

  function put(next: PlacedPhoto[], typing?: Typing): void {
    desk.open({ part: id, photoId });
    desk.changeBlock(id, () => ({ photos: next }), typing);
  }
  const replace = (changed: PlacedPhoto, typing?: Typing): void =>
    put(
      photos.map((other) => (other === photo ? changed : other)),
      typing,
    );

  return (
    <>
      <Grid columns={PHOTOS_PER_BLOCK} gap="xs">
        {photos.map((each, place) => (
          <Touchable
            key={each.photoId}
            role="radio"
            aria-label={`Photo ${place + 1}`}
            aria-checked={each === photo}
            onPress={() => desk.open({ part: id, photoId: each.photoId })}
            style={[styles.ring, each === photo && styles.picked]}
          >
            <PhotoView
              photoId={each.photoId}
              style={[styles.photo, { transform: [{ rotate: `${each.rotation}deg` }] }]}
            />
          </Touchable>
        ))}
      </Grid>
      <TextField
        label="Caption"
        value={caption}
        limit={LIMITS.line}
        onChange={(after) =>
          replace({ ...photo, caption: after }, { field: photoId, before: caption, after })
        }
      />
      <Inline gap="none">
        <Button label="Crop and rotate" icon="crop" variant="soft" small onPress={() => setCropping(true)} />
        <Stack grow />
        <IconButton
          label="Move photo earlier"
          icon="arrow-back"
          disabled={index === 0}
          onPress={() => put(shifted(photos, index, -1))}
        />
        <IconButton
          label="Move photo later"
          icon="arrow-forward"
          disabled={photo === photos.at(-1)}
          onPress={() => put(shifted(photos, index, 1))}
        />
        <IconButton
          label="Remove photo"
          icon="close-circle-outline"
          danger
          onPress={() => put(photos.filter((other) => other !== photo))}
        />
      </Inline>
      {smallPhotoIds(pages).includes(photoId) && (
        <Notice kind="warning" text={`${TOO_SMALL}. Zoom out, or use a larger copy.`} />
      )}
      {cropping && (
        <CropSheet value={photo} pages={pages} onChange={replace} onClose={() => setCropping(false)} />
      )}
    </>
  );
}

export function PhotosFields(props: Props): ReactNode {
  const { creation, changeBlock, editor, focus } = props.desk;
  const { block } = props;
  const { id, photos } = block;
  const picked = photos.find(({ photoId }) => photoId === focus?.photoId) ?? photos[0];
  const room = PHOTOS_PER_BLOCK - photos.length;
  return (
    <>
      {picked ? (
        <PhotoFields {...props} photo={picked} />
      ) : (
        <Text tone="secondary">{promptFor(block, creation)}.</Text>
      )}
      {room > 0 ? (
        <PhotoSources
          label="Add photos"
          editor={editor}
          place={String(creation.blocks.indexOf(block))}
          childId={creation.childIds.length === 1 ? creation.childIds[0] : undefined}
          usedIds={creation.blocks.flatMap((each) => each.photos.map(({ photoId }) => photoId))}
          room={room}
          onAdd={(photoIds) => changeBlock(id, (now) => withPhotos(now, photoIds))}
        />
      ) : (
        <Text variant="detail" tone="muted">
          A part holds {PHOTOS_PER_BLOCK} photos. Add another part for more.
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  ring: { padding: 1.5, borderWidth: 2.5, borderRadius: RADIUS.field, borderColor: 'transparent' },
  picked: { borderColor: palette.violet },
  photo: { aspectRatio: 1, borderRadius: 8 },
}));
