import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePages } from './usePages';
import { PageView } from '../../components/page/PageView';
import type { Creation } from '../../domain/records/creation';
import { layOutWithHints } from '../../pages/creations/layOutCreation';
import { MAX_WIDTH, RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

/** Height over width. */
export const MAT_SHAPE = 1.3;
export const PAPER_SHADOW = { boxShadow: '0 1px 5px rgba(17, 24, 39, 0.25)' };

/** How many thumbnails fit across a wide screen, and how wide each is. */
export function useThumbnailGrid(smallest: number): { columns: number; width: number } {
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(useWindowDimensions().width - left - right, MAX_WIDTH.wide) - 2 * SPACE.l + SPACE.m;
  const columns = Math.max(2, Math.floor(room / (smallest + SPACE.m)));
  return { columns, width: Math.floor(room / columns - SPACE.m) };
}

type Props = { creation: Creation; width: number; hints?: boolean; chosen?: boolean };

const FirstPage = memo(function FirstPage({ creation, width, hints }: Props): ReactNode {
  const front = useMemo(() => ({ ...creation, recipients: creation.recipients.slice(0, 1) }), [creation]);
  const [page] = usePages(front, hints ? layOutWithHints : undefined);
  if (!page) return null;
  const margin = width * 0.12;
  const widest = ((width * MAT_SHAPE - margin) * page.width) / page.height;
  return (
    <View style={PAPER_SHADOW}>
      <PageView page={page} photos="thumbnail" width={Math.min(width - margin, widest)} />
    </View>
  );
});

/**
 * A creation's first page on a mat that is the same shape for portrait and landscape. The mat comes first
 * and the page a moment later, so a screenful of them never holds up a tap.
 */
export function Thumbnail({ creation, width, hints, chosen }: Props): ReactNode {
  const styles = useStyles();
  const drawn = useDeferredValue<Creation | null>(creation, null);
  return (
    <View style={[styles.mat, chosen && styles.chosen, { height: width * MAT_SHAPE }]}>
      {drawn && <FirstPage creation={drawn} width={width} hints={hints} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.divider,
  },
  chosen: { borderWidth: 2.5, borderColor: palette.violet, backgroundColor: palette.tint.violet },
}));
