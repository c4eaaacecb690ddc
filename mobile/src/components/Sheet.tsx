import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useWide } from '../hooks/useWide';
import { RADIUS, SPACE } from '../theme/tokens';
import { makeStyles } from '../theme/usePalette';

type Props = {
  title: string;
  onClose: () => void;
  /** Pinned above the scrolling content, as a search field would be. It makes the sheet full height. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet, open for as long as it is mounted. It is no native modal, because iOS drops a picker or
 * share sheet presented while one closes. Its content is drawn at the root, so it sees the store and
 * services but not a context of its own screen.
 */
export function Sheet({ title, onClose, header, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            header ? styles.tall : null,
            wide && styles.narrow,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Inline style={styles.title}>
            <Stack grow>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Stack>
            <IconButton label="Close" icon="close" tone="muted" onPress={onClose} />
          </Inline>
          {header ? <Stack style={styles.header}>{header}</Stack> : null}
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="s" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tall: { flexGrow: 1, maxHeight: 900 },
  narrow: { width: 560, alignSelf: 'center' },
  title: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.s },
  header: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: 14 },
  footer: {
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
