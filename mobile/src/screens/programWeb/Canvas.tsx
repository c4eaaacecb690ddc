import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useCanvas, zoomed, type Spot } from './useCanvas';
import { Link, NodeBubble, ThemeBubble } from './webParts';
import { IconButton } from '../../components/Button';
import { Inline, Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { CENTRE, frameWhole, nodeOf } from '../../domain/programWeb';
import type { Stored } from '../../domain/stored';
import { SPACE } from '../../theme/tokens';

const ZOOM_STEP = 1.35;

type Props = {
  web: Stored<'programWebs'>;
  /** Nothing stands for the theme. */
  chosenId: string | undefined;
  onChoose: (id: string | undefined) => void;
  onMove: (spot: Spot) => Promise<boolean>;
};

export function Canvas({ web, chosenId, onChoose, onMove }: Props): ReactNode {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { gesture, ...motion } = useCanvas(web.nodes, onMove);
  const { framing } = motion;

  function showAll(): void {
    if (room.width === 0) return;
    const { x, y, scale } = frameWhole(
      web,
      { width: room.width - 2 * SPACE.m, height: room.height - 2 * SPACE.m },
      1.1,
    );
    framing.set({ x: x + SPACE.m, y: y + SPACE.m, scale });
  }
  const reframe = useEffectEvent(showAll);
  useEffect(() => reframe(), [room.width, web.nodes.length]);

  /** The buttons zoom on whatever is chosen, which is also how to pan without dragging. */
  function zoom(factor: number): void {
    const { x, y } = nodeOf(web, chosenId) ?? CENTRE;
    const { scale } = zoomed(framing.get(), factor, CENTRE);
    framing.set({ x: room.width / 2 - x * scale, y: room.height / 2 - y * scale, scale });
  }

  return (
    <>
      <Inline gap="none" style={styles.tools}>
        <SyncBadge record={web} />
        <Stack grow />
        <IconButton label="Zoom out" icon="remove-circle-outline" onPress={() => zoom(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon="add-circle-outline" onPress={() => zoom(ZOOM_STEP)} />
        <IconButton label="Show the whole web" icon="scan-outline" onPress={showAll} />
      </Inline>
      <GestureDetector gesture={gesture}>
        <View
          role="radiogroup"
          aria-label="The web"
          collapsable={false}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
          style={styles.canvas}
        >
          <Svg aria-hidden width={room.width} height={room.height} style={StyleSheet.absoluteFill}>
            {web.nodes.map((node) => (
              <Link key={node.id} {...motion} from={nodeOf(web, node.parentId) ?? CENTRE} to={node} />
            ))}
          </Svg>
          <ThemeBubble
            {...motion}
            theme={web.theme}
            chosen={chosenId === undefined}
            onChoose={() => onChoose(undefined)}
          />
          {web.nodes.map((node) => (
            <NodeBubble
              key={node.id}
              {...motion}
              node={node}
              chosen={node.id === chosenId}
              onChoose={() => onChoose(node.id)}
            />
          ))}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  canvas: { flex: 1, overflow: 'hidden' },
});
