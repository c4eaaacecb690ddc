import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '../theme/tokens';

/** Whether there is a tablet's room. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
