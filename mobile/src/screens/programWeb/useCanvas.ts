import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NODE_SIZE, type Framing, type Point } from '../../domain/programWeb';

export type Spot = Point & { id?: string };

/** What changes from frame to frame. It lives outside React, so a drag redraws nothing but positions. */
export type Motion = { framing: SharedValue<Framing>; held: SharedValue<Spot | null> };

const SMALLEST = 0.15;
const LARGEST = 2.5;

/** Where on the canvas a node is drawn. */
export function onCanvas(spot: Spot, { x, y, scale }: Framing, held: Spot | null): Point {
  'worklet';
  const place = held && held.id === spot.id ? held : spot;
  return { x: x + place.x * scale, y: y + place.y * scale };
}

export function zoomed({ x, y, scale }: Framing, factor: number, about: Point): Framing {
  'worklet';
  const change = clamp(scale * factor, Math.min(scale, SMALLEST), LARGEST) / scale;
  return { x: about.x + (x - about.x) * change, y: about.y + (y - about.y) * change, scale: scale * change };
}

/** A drag that starts on a node moves it, any other pans, and a pinch zooms. */
export function useCanvas(
  spots: Spot[],
  onDrop: (spot: Spot) => Promise<boolean>,
): Motion & { gesture: ComposedGesture } {
  const framing = useSharedValue<Framing>({ x: 0, y: 0, scale: 0 });
  const held = useSharedValue<Spot | null>(null);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  // A dropped node stays held until its saved place has been drawn.
  useEffect(() => held.set(null), [held, spots]);

  function drop(spot: Spot): void {
    void onDrop(spot).then((saved) => saved || held.set(null));
  }

  const drag = Gesture.Pan()
    .maxPointers(1)
    .minDistance(6)
    .onBegin((touch) => {
      const view = framing.get();
      const under = spots.filter((spot) => {
        const { x, y } = onCanvas(spot, view, null);
        return (
          Math.abs(touch.x - x) <= (NODE_SIZE.width / 2) * view.scale &&
          Math.abs(touch.y - y) <= (NODE_SIZE.height / 2) * view.scale
        );
      });
      held.set(under.pop() ?? null);
      finger.set({ x: touch.x, y: touch.y });
    })
    .onUpdate((touch) => {
      const [view, spot] = [framing.get(), held.get()];
      const [across, down] = [touch.x - finger.get().x, touch.y - finger.get().y];
      finger.set({ x: touch.x, y: touch.y });
      if (spot) held.set({ ...spot, x: spot.x + across / view.scale, y: spot.y + down / view.scale });
      else framing.set({ ...view, x: view.x + across, y: view.y + down });
    })
    .onEnd(() => {
      const spot = held.get();
      if (spot) scheduleOnRN(drop, spot);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    framing.set(zoomed(framing.get(), scaleChange, { x: focalX, y: focalY }));
  });

  return { framing, held, gesture: Gesture.Simultaneous(drag, pinch) };
}
