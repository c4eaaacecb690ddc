import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { provided } from './provided';

export type Snack = { message: string; action?: { label: string; onPress: () => unknown } };

/** Gives a function that shows a passing message. */
export const [SnackbarContext, useSnackbar] = provided<(snack: Snack) => void>('Snackbar');

/** Gives a function that raises messages by a height, and returns the way to lower them again. */
export const [SnackbarLiftContext, useSnackbarLift] = provided<(by: number) => () => void>('Snackbar');

/** For a tab with pinned buttons, which a message and its Undo would otherwise cover. */
export function useSnackbarAboveTabFooter(): void {
  const lift = useSnackbarLift();
  const by = useBottomTabBarHeight() - useSafeAreaInsets().bottom;
  useFocusEffect(useCallback(() => lift(by), [lift, by]));
}
