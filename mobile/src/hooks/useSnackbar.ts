import { provided } from './provided';

export type Snack = { message: string; action?: { label: string; onPress: () => unknown } };

/** Gives a function that shows a passing message. */
export const [SnackbarContext, useSnackbar] = provided<(snack: Snack) => void>('Snackbar');
