import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { photoTargets, placesOf, spotOf, type Focus, type Spot, type Target } from './spot';
import type { Previewed } from './usePreviewed';
import { MARGIN, Viewport } from './Viewport';
import { IconButton } from '../../../components/Button';
import { placement } from '../../../components/page/pageLayers';
import { PageView } from '../../../components/page/PageView';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useWide } from '../../../hooks/useWide';
import type { Size } from '../../../pages/page';
import { LIGHT } from '../../../theme/palette';
import { SPACE, TARGET } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';

const ZOOM_STEP = 1.5;
const WIDEST = 1200;
/** With less height than this, as above a keyboard, the page has all of it. */
const ROOM_FOR_TOOLS = 190;
const MIDDLE = { x: 0.5, y: 0.5 };

type Props = Previewed & {
  focus?: Focus;
  /** On a phone, it has the whole screen. */
  expanded: boolean;
  onToggleExpanded: () => void;
  onPressPart: (focus: Focus) => void;
};

function PageInView({
  pages,
  focus,
  isWriting,
  isPrompting,
  size,
  ...controls
}: Props & { size: Size }): ReactNode {
  const { expanded, onToggleExpanded, onPressPart } = controls;
  const styles = useStyles();
  const wide = useWide();
  const [view, setView] = useState<{ spot: Spot; width?: number; following?: Focus }>({
    spot: { index: 0, ...MIDDLE },
  });
  if (view.following !== focus) {
    setView({
      following: focus,
      spot: (focus && spotOf(pages, focus, view.spot.index)) ?? view.spot,
      width: focus ? view.width : undefined,
    });
  }

  const index = Math.min(view.spot.index, pages.length - 1);
  const page = pages[index];
  if (!page) return null;

  const hasTools = size.height >= ROOM_FOR_TOOLS;
  const room = { width: size.width, height: size.height - (hasTools ? TARGET : 0) };
  const across = room.width - 2 * MARGIN;
  const whole = clamp(
    ((room.height - 2 * MARGIN) * page.width) / page.height,
    TARGET,
    Math.max(TARGET, across),
  );
  // Close enough to read what she types.
  const isCloseUp = (isWriting && !wide) || !hasTools;
  const width = Math.max(whole, view.width ?? (isCloseUp ? across : 0));
  const zoom = (factor: number): void => setView({ ...view, width: clamp(width * factor, whole, WIDEST) });
  const turn = (by: number): void => setView({ ...view, spot: { x: 0.5, y: 0, index: index + by } });
  const marked = focus ? placesOf(pages, focus).filter((place) => place.index === index) : [];

  return (
    <>
      <Viewport
        room={room}
        content={{ width, height: (width * page.height) / page.width }}
        spot={view.spot}
        onZoom={zoom}
      >
        <PageView
          page={{ ...page, items: [...page.items, ...photoTargets(page)] }}
          width={width}
          onPressPart={({ part, photoId }: Target) => onPressPart({ part, photoId })}
        />
        {marked.map((region, key) => (
          <View
            key={key}
            style={[placement(region, width / page.width), styles.mark, isPrompting && styles.veil]}
          />
        ))}
      </Viewport>
      {hasTools && (
        <Inline gap="none" style={styles.tools}>
          {pages.length > 1 ? (
            <>
              <IconButton
                label="Previous page"
                icon="chevron-back"
                disabled={index === 0}
                onPress={() => turn(-1)}
              />
              <Text variant="caption" tone="secondary">
                Page {index + 1} of {pages.length}
              </Text>
              <IconButton
                label="Next page"
                icon="chevron-forward"
                disabled={page === pages.at(-1)}
                onPress={() => turn(1)}
              />
            </>
          ) : (
            <Text variant="caption" tone="secondary" style={styles.tip}>
              Tap the page to edit it
            </Text>
          )}
          <Stack grow />
          <IconButton
            label="Zoom out"
            icon="remove"
            disabled={width <= whole}
            onPress={() => zoom(1 / ZOOM_STEP)}
          />
          <IconButton label="Zoom in" icon="add" disabled={width >= WIDEST} onPress={() => zoom(ZOOM_STEP)} />
          {!wide && (
            <IconButton
              label={expanded ? 'Back to editing' : 'Fill the screen'}
              icon={expanded ? 'contract' : 'expand'}
              onPress={onToggleExpanded}
            />
          )}
        </Inline>
      )}
    </>
  );
}

/** The live page. It follows the part that she is editing until she pages or zooms for herself. */
export function Preview(props: Props): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="region"
      aria-label="Preview"
      style={styles.desk}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && <PageInView {...props} size={size} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  desk: { flex: 1, backgroundColor: palette.divider },
  tools: { paddingHorizontal: SPACE.xs },
  tip: { paddingLeft: SPACE.m },
  // Paper is white in either theme.
  mark: {
    pointerEvents: 'none',
    borderRadius: 3,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineOffset: 2,
    outlineColor: LIGHT.violet,
  },
  veil: { outlineStyle: 'dashed', backgroundColor: '#FFFFFF99' },
}));
