import { memo, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { LineView, PhotoFrame, placement, ShapeLayer } from './pageLayers';
import { useLatest } from '../../hooks/useLatest';
import { layersOf, WHITE, type Page, type Region } from '../../pages/page';
import { usePageFonts } from '../../services/pageFonts';
import type { PhotoSize } from '../../services/photos';

type Props = {
  page: Page;
  /** The height follows from the page's shape. */
  width: number;
  photos?: PhotoSize;
  onPressPart?: (region: Region) => void;
  /** Called when the fonts and photos have been drawn, so that the view can be captured. */
  onReady?: () => void;
};

/** Draws a page exactly as it prints. */
export const PageView = memo(function PageView({
  page,
  width,
  photos: size = 'full',
  onPressPart,
  onReady,
}: Props): ReactNode {
  const scale = width / page.width;
  const { back, photos, front, lines, regions } = layersOf(page);
  const hasFonts = usePageFonts();
  const [settledIds, setSettledIds] = useState<string[]>([]);
  const settle = useCallback((photoId: string) => setSettledIds((ids) => [...ids, photoId]), []);

  const isReady = hasFonts && photos.every((photo) => settledIds.includes(photo.photoId));
  const announce = useLatest(onReady);
  useEffect(() => {
    if (isReady) announce.current?.();
  }, [isReady, announce]);

  return (
    <View style={[styles.paper, { width, height: page.height * scale }]}>
      {/* A thumbnail is only a picture of a page: whatever holds it gives it a name. */}
      <View style={styles.drawing} aria-hidden={size === 'thumbnail'}>
        <ShapeLayer shapes={back} width={page.width} height={page.height} />
        {photos.map((photo, index) => (
          <PhotoFrame
            key={`${index} ${photo.photoId}`}
            photo={photo}
            scale={scale}
            size={size}
            onSettled={onReady && settle}
          />
        ))}
        {front.length > 0 && <ShapeLayer shapes={front} width={page.width} height={page.height} />}
        {hasFonts && lines.map((line, index) => <LineView key={index} line={line} scale={scale} />)}
      </View>
      {onPressPart &&
        regions.map((region, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`Edit ${region.name}`}
            onPress={() => onPressPart(region)}
            style={({ pressed }) => [placement(region, scale), pressed && styles.pressed]}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { backgroundColor: WHITE, overflow: 'hidden' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pressed: { backgroundColor: '#6547E826', borderRadius: 6 },
});
