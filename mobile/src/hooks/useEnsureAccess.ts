import { provided } from './provided';

/** Gives a function that says whether she may edit, first showing the Paywall if she may not. */
export const [AccessContext, useEnsureAccess] = provided<() => Promise<boolean>>('Access');
