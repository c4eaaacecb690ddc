import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from './Stack';
import { MAX_WIDTH, SPACE } from '../theme/tokens';
import { makeStyles } from '../theme/usePalette';

type FrameProps = {
  /** Pinned under the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Lets the content use a tablet's whole width. */
  wide?: boolean;
  children: ReactNode;
};

/** A screen whose content does its own scrolling, or none. */
export function ScreenFrame({ footer, wide, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const bottom = { paddingBottom: use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0 };
  const edges = {
    paddingTop: headerHeight ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom.paddingBottom}
      style={[styles.page, edges]}
    >
      <View style={[styles.fill, !footer && bottom]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, bottom]}>
          <Stack gap="s" style={[styles.column, wide && styles.wide, styles.footerContent]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A scrolling screen of cards and sections. */
export function Screen({ children, centred, ...frame }: FrameProps & { centred?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          frame.wide && styles.wide,
          styles.sections,
          centred && styles.centred,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

type ListProps<T> = Omit<FrameProps, 'children'> & {
  items: readonly T[];
  renderItem: (item: T) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
};

/** A screen that is a list of any length. Only the rows near the view are drawn. */
export function ListScreen<T extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  ...frame
}: ListProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header ? <View style={[styles.sections, styles.item]}>{header}</View> : null}
        ListEmptyComponent={empty}
        initialNumToRender={header ? 4 : 6}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, frame.wide && styles.wide]}
      />
    </ScreenFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_WIDTH.column, alignSelf: 'center', padding: SPACE.l },
  wide: { maxWidth: MAX_WIDTH.wide },
  sections: { gap: SPACE.l },
  centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 460 },
  item: { paddingBottom: 10 },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.divider },
  footerContent: { paddingVertical: 10 },
}));
