import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOO_SMALL } from './roles';
import { Button, IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PageView } from '../../../components/page/PageView';
import { Sheet } from '../../../components/Sheet';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { WhoIsInIt } from '../../../components/WhoIsInIt';
import { MAX_ZOOM, placed, rotated, slid, zoomed } from '../../../domain/creations/crop';
import type { PlacedPhoto } from '../../../domain/records/creation';
import { useRecord } from '../../../hooks/useRecords';
import { smallPhotoIds } from '../../../pages/creations/layOutCreation';
import { aspectOf, photoIn } from '../../../pages/flow/photo';
import { layersOf, type Page } from '../../../pages/page';
import { RADIUS, SPACE } from '../../../theme/tokens';

const STAGE = { height: 260, widest: 480 };
const NUDGE = 0.1;
const ZOOM_STEP = 1.2;
const AT_REST = { across: 0, down: 0, scale: 1 };
const NUDGES = [
  { label: 'Nudge left', icon: 'arrow-back', across: -NUDGE, down: 0 },
  { label: 'Nudge right', icon: 'arrow-forward', across: NUDGE, down: 0 },
  { label: 'Nudge up', icon: 'arrow-up', across: 0, down: -NUDGE },
  { label: 'Nudge down', icon: 'arrow-down', across: 0, down: NUDGE },
] as const;

type Props = {
  value: PlacedPhoto;
  pages: Page[];
  onChange: (photo: PlacedPhoto) => void;
  onClose: () => void;
};

/** The photo in a frame of the very shape that it has on the page. */
export function CropSheet({ value, pages, onChange, onClose }: Props): ReactNode {
  const { photoId, caption } = value;
  const photo = useRecord('photos', photoId);
  const room = Math.min(useWindowDimensions().width - 2 * SPACE.l, STAGE.widest);
  const [touch, setTouch] = useState(AT_REST);
  if (!photo) return null;

  const own = aspectOf({ ...value, photo });
  const onPage = pages.flatMap((page) => layersOf(page).photos).find((each) => each.photoId === photoId);
  const aspect = onPage ? onPage.width / onPage.height : own;
  const width = Math.min(room, STAGE.height * aspect);
  const height = width / aspect;
  const shown = slid(zoomed(value, touch.scale), own / aspect, touch.across / width, touch.down / height);

  function letGo(): void {
    onChange(shown);
    setTouch(AT_REST);
  }
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onChange(({ changeX, changeY }) =>
        setTouch((now) => ({ ...now, across: now.across + changeX, down: now.down + changeY })),
      )
      .onEnd(letGo),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => setTouch((now) => ({ ...now, scale: now.scale * scaleChange })))
      .onEnd(letGo),
  );

  return (
    <Sheet
      title="Crop and rotate"
      onClose={onClose}
      footer={
        <Inline>
          <Button label="Reset" variant="soft" onPress={() => onChange(placed(photoId, caption))} />
          <Button label="Rotate" icon="refresh" variant="soft" onPress={() => onChange(rotated(value))} />
          <Button label="Done" grow onPress={onClose} />
        </Inline>
      }
    >
      <GestureDetector gesture={gesture}>
        <View role="img" aria-label="The photo in its frame" collapsable={false} style={styles.stage}>
          <PageView
            width={width}
            page={{ width, height, items: [photoIn({ x: 0, y: 0, width, height }, { ...shown, photo })] }}
          />
        </View>
      </GestureDetector>
      <Inline wrap gap="none" style={styles.tools}>
        {NUDGES.map(({ across, down, ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            onPress={() => onChange(slid(value, own / aspect, across, down))}
          />
        ))}
        <IconButton
          label="Zoom out"
          icon="remove-circle-outline"
          disabled={value.crop.zoom === 1}
          onPress={() => onChange(zoomed(value, 1 / ZOOM_STEP))}
        />
        <IconButton
          label="Zoom in"
          icon="add-circle-outline"
          disabled={value.crop.zoom === MAX_ZOOM}
          onPress={() => onChange(zoomed(value, ZOOM_STEP))}
        />
      </Inline>
      {smallPhotoIds(pages).includes(photoId) ? (
        <Notice kind="warning" text={`${TOO_SMALL}.`} />
      ) : (
        <Text variant="detail" tone="muted" centred>
          Pinch to crop closer, and drag to move the photo.
        </Text>
      )}
      <WhoIsInIt photo={photo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: STAGE.height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: '#111111',
  },
  tools: { justifyContent: 'space-between' },
});
