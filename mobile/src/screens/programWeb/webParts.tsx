import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { onCanvas, type Motion, type Spot } from './useCanvas';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { Text, type Tone } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CENTRE, NODE_SIZE, THEME_SIZE } from '../../domain/programWeb';
import { NODE_KIND_NAMES, type WebNode } from '../../domain/records/programWeb';
import { useRecord } from '../../hooks/useRecords';
import { usePalette } from '../../theme/usePalette';

const MovingPath = Animated.createAnimatedComponent(Path);

export function Link({ from, to, framing, held }: Motion & { from: Spot; to: WebNode }): ReactNode {
  const line = useAnimatedProps(() => {
    const start = onCanvas(from, framing.get(), held.get());
    const end = onCanvas(to, framing.get(), held.get());
    return { d: `M${start.x} ${start.y}L${end.x} ${end.y}` };
  });
  return <MovingPath animatedProps={line} stroke={usePalette()[to.color]} strokeWidth={2} />;
}

type Choosable = Motion & { chosen: boolean; onChoose: () => void };

type BubbleProps = Choosable & {
  spot: Spot;
  size: typeof NODE_SIZE;
  label: string;
  tone: Tone;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

function Bubble({
  spot,
  size,
  label,
  tone,
  style,
  framing,
  held,
  chosen,
  onChoose,
  children,
}: BubbleProps): ReactNode {
  const { text, page } = usePalette();
  const place = useAnimatedStyle(() => {
    const { x, y } = onCanvas(spot, framing.get(), held.get());
    return {
      transform: [
        { translateX: x - size.width / 2 },
        { translateY: y - size.height / 2 },
        { scale: framing.get().scale },
      ],
    };
  });
  // A bubble keeps its size, so a long name gets smaller type. Zooming stands in for large text.
  const fontSize = Math.min(size.height / 4.6, Math.sqrt((size.width * size.height * 0.66) / label.length));
  return (
    <Animated.View style={[styles.place, size, place]}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        aria-label={label}
        onPress={onChoose}
        style={[styles.bubble, style, chosen && { boxShadow: `0 0 0 3px ${page}, 0 0 0 6px ${text}` }]}
      >
        {children}
        <Text
          variant="label"
          tone={tone}
          centred
          allowFontScaling={false}
          numberOfLines={4}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

export function ThemeBubble({ theme, ...choosable }: Choosable & { theme: string }): ReactNode {
  const { violet } = usePalette();
  return (
    <Bubble
      {...choosable}
      spot={CENTRE}
      size={THEME_SIZE}
      label={theme}
      tone="onHue"
      style={[styles.theme, { backgroundColor: violet }]}
    />
  );
}

export function NodeBubble({ node, ...choosable }: Choosable & { node: WebNode }): ReactNode {
  const palette = usePalette();
  const plan = useRecord('plans', node.planId);
  const backgroundColor = node.kind === 'outcome' ? palette.card : palette.tint[node.color];
  return (
    <Bubble
      {...choosable}
      spot={node}
      size={NODE_SIZE}
      label={node.label}
      tone="text"
      style={[styles.node, { backgroundColor, borderColor: palette[node.color] }]}
    >
      <Inline gap="xs">
        {plan && <Icon name="calendar" size={11} tone={node.color} />}
        <Text variant="overline" tone={node.color} allowFontScaling={false} style={styles.kind}>
          {plan ? 'Planned' : NODE_KIND_NAMES[node.kind]}
        </Text>
      </Inline>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, top: 0 },
  bubble: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6 },
  theme: { borderRadius: 28, paddingHorizontal: 10 },
  node: { borderRadius: 16, borderWidth: 1.5 },
  kind: { fontSize: 10, lineHeight: 13 },
});
