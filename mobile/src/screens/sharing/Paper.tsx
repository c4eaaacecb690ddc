import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { PageView } from '../../components/page/PageView';
import type { Page } from '../../pages/page';
import { makeStyles } from '../../theme/usePalette';

type Props = {
  pages: Page[];
  label: string;
  /** For capturing the pages as an image. */
  ref?: RefObject<View | null>;
  /** Called for each page, once its fonts and photos are drawn. */
  onDrawn?: (index: number) => void;
};

/** Pages edge to edge, as wide as the room they are given. */
export function Paper({ pages, label, ref, onDrawn }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View role="group" aria-label={label} style={styles.edge}>
      <View
        ref={ref}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        style={styles.paper}
      >
        {pages.map((page, index) => (
          <View key={index} style={{ aspectRatio: page.width / page.height }}>
            {width > 0 && <PageView page={page} width={width} onReady={onDrawn && (() => onDrawn(index))} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  edge: { borderWidth: 1, borderColor: palette.border, borderRadius: 4, overflow: 'hidden' },
  paper: { backgroundColor: 'white' },
}));
