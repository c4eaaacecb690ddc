import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLatest } from '../../../hooks/useLatest';
import type { Size } from '../../../pages/page';
import { PAPER_SHADOW } from '../Thumbnail';
import type { Spot } from './spot';

export const MARGIN = 10;

type Props = {
  room: Size;
  content: Size;
  /** Brought to the middle whenever it changes, or the room does. */
  spot: Spot;
  onZoom: (factor: number) => void;
  children: ReactNode;
};

/** Scrolls both ways and pinches. Whatever is in the middle stays there as the content changes size. */
export function Viewport({ room, content, spot, onZoom, children }: Props): ReactNode {
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const middle = useRef({ x: spot.x, y: spot.y });
  const [scale, setScale] = useState(1);

  const offsetOf = (fraction: number, side: keyof Size): number =>
    Math.max(
      0,
      Math.min(fraction * content[side] + MARGIN - room[side] / 2, content[side] + 2 * MARGIN - room[side]),
    );
  const fractionAt = (offset: number, side: keyof Size): number =>
    (offset + room[side] / 2 - MARGIN) / content[side];

  function centre(): void {
    across.current?.scrollTo({ x: offsetOf(middle.current.x, 'width'), animated: false });
    down.current?.scrollTo({ y: offsetOf(middle.current.y, 'height'), animated: false });
  }

  /** A scroll that stopped short at an edge is not her choice of a new middle. */
  function scrolled(axis: 'x' | 'y', side: keyof Size, offset: number): void {
    if (Math.abs(offset - offsetOf(middle.current[axis], side)) > 1)
      middle.current[axis] = fractionAt(offset, side);
  }

  // A layout or scroll can be reported after the next resize, and must be read against the new size.
  const latest = useLatest({ centre, scrolled });

  const follow = useEffectEvent(({ x, y }: Spot) => {
    middle.current = { x, y };
    centre();
  });
  useEffect(() => follow(spot), [spot, room.width, room.height]);

  // The picture is only stretched during the pinch, and drawn sharp again at its new size afterwards.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => setScale(event.scale))
    .onEnd((event) => onZoom(event.scale))
    .onFinalize(() => setScale(1));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        <ScrollView
          ref={down}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => latest.current.scrolled('y', 'height', nativeEvent.contentOffset.y)}
          onLayout={() => latest.current.centre()}
          onContentSizeChange={() => latest.current.centre()}
          contentContainerStyle={styles.grow}
          style={{ transform: [{ scale }] }}
        >
          <ScrollView
            ref={across}
            horizontal
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => latest.current.scrolled('x', 'width', nativeEvent.contentOffset.x)}
            contentContainerStyle={[styles.grow, styles.mat]}
          >
            <View style={PAPER_SHADOW}>{children}</View>
          </ScrollView>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  mat: { alignItems: 'center', justifyContent: 'center', padding: MARGIN },
});
