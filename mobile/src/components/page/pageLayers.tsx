import { Image } from 'expo-image';
import isEqual from 'lodash/isEqual';
import { memo, useEffect, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import {
  ALIGNMENT,
  baselineOf,
  type Box,
  type PagePhoto,
  type Shape,
  type Size,
  type TextLine,
} from '../../pages/page';
import { turned } from '../../pages/shapes';
import { naturalBaseline } from '../../pages/text/measure';
import { isRightToLeft } from '../../pages/text/wrap';
import type { PhotoSize } from '../../services/photos';

// Each layout makes new items, so these compare by value: a keystroke redraws only the lines that changed.

type Placement = Pick<
  ViewStyle,
  'position' | 'left' | 'top' | 'width' | 'height' | 'transform' | 'transformOrigin'
>;

export function placement({ x, y, width, height, tilt }: Box & { tilt?: number }, scale: number): Placement {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
    ...(tilt ? { transformOrigin: 'left top', transform: [{ rotate: `${tilt}deg` }] } : {}),
  };
}

export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  width,
  height,
}: Size & { shapes: Shape[] }): ReactNode {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} />
      ))}
    </Svg>
  );
}, isEqual);

const ShapeView = memo(function ShapeView({ shape }: { shape: Shape }): ReactNode {
  // A phone would have to parse a transform that was given as text.
  const [cos, sin] = turned(shape.scale ?? 1, 0, shape.tilt ?? 0);
  return (
    <Path
      d={shape.path}
      transform={[cos, sin, -sin, cos, shape.x, shape.y]}
      fill={shape.fill ?? 'none'}
      stroke={shape.stroke}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dash}
      fillOpacity={shape.opacity}
      strokeOpacity={shape.opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}, isEqual);

type PhotoProps = { photo: PagePhoto; scale: number; size: PhotoSize; onSettled?: (photoId: string) => void };

export const PhotoFrame = memo(function PhotoFrame({ photo, scale, size, onSettled }: PhotoProps): ReactNode {
  const { photoId, image, rotation, corners } = photo;
  const uri = usePhotoUri(photoId, size);
  useEffect(() => {
    if (uri === null) onSettled?.(photoId);
  }, [uri, photoId, onSettled]);
  if (!uri) return null;

  const [top, bottom] = corners.map((radius) => radius * scale);
  const rounding = {
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
  };
  const settle = (): void => onSettled?.(photoId);
  return (
    <View style={[placement(photo, scale), rounding, styles.frame]}>
      <Image
        source={uri}
        accessibilityLabel=""
        style={[placement(image, scale), { transform: [{ rotate: `${rotation}deg` }] }]}
        onDisplay={settle}
        onError={settle}
      />
    </View>
  );
}, isEqual);

/** Text engines round the widths of tiny letters, so small text is set at this size and scaled down. */
const SMALLEST_SET_SIZE = 12;

export const LineView = memo(function LineView({
  line,
  scale,
}: {
  line: TextLine;
  scale: number;
}): ReactNode {
  // Android rounds a font size up to whole pixels. Setting it just under a whole number leaves nothing to round.
  const fontSize = PixelRatio.roundToNearestPixel(Math.max(SMALLEST_SET_SIZE, line.size * scale)) - 0.001;
  const set = fontSize / line.size;
  // The box has room to spare on every side, so that no accent, flourish or last letter is ever cut off.
  const spare = line.size + line.width * 0.1;
  const lean = line.size * 0.3;
  const width = (line.width + spare + 2 * lean) * set;
  const top = baselineOf(line) - line.size * (1 + naturalBaseline(line.font));
  const [dx, dy] = turned(-lean - spare * ALIGNMENT[line.align], top, line.tilt ?? 0);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        position: 'absolute',
        left: (line.x + dx) * scale,
        top: (line.y + dy) * scale,
        width,
        maxWidth: width,
        paddingHorizontal: lean * set,
        transformOrigin: 'left top',
        transform: [{ rotate: `${line.tilt ?? 0}deg` }, { scale: scale / set }],
        fontFamily: line.font,
        fontSize,
        lineHeight: fontSize * 2,
        color: line.colour,
        textAlign: line.align,
      }}
    >
      {/* A line takes its direction from its first letter unless a mark says otherwise. */}
      {line.rtl ? `\u200f${line.text}` : isRightToLeft(line.text) ? `\u200e${line.text}` : line.text}
    </Text>
  );
}, isEqual);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
