import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WREN } from '../content/wren';
import { LIGHT } from '../theme/palette';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={{
        alignSelf: 'center',
        borderRadius: size * 0.24,
        overflow: 'hidden',
        backgroundColor: LIGHT.violet,
      }}
    >
      <Svg width={size} height={size} viewBox={WREN.viewBox}>
        {WREN.paths.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  );
}
