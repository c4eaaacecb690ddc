import { memo, type ReactNode } from 'react';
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

/** A creation's first page on a mat that is the same shape for portrait and landscape. */
export const Thumbnail = memo(function Thumbnail({ creation, width, hints, chosen }: Props): ReactNode {
  const styles = useStyles();
  const [page] = usePages(creation, hints ? layOutWithHints : undefined);
  const height = width * MAT_SHAPE;
  const margin = width * 0.12;
  return (
    <View style={[styles.mat, chosen && styles.chosen, { height }]}>
      {page && (
        <View style={PAPER_SHADOW}>
          <PageView
            page={page}
            photos="thumbnail"
            width={Math.min(width - margin, ((height - margin) * page.width) / page.height)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((palette) => ({
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.divider,
  },
  chosen: { borderWidth: 2.5, borderColor: palette.violet, backgroundColor: palette.tint.violet },
}));
