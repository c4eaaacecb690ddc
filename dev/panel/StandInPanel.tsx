import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { StandInSheet } from './StandInSheet';
import { Shell } from '../../mobile/src/root/Shell';
import { useAttempt } from '../../mobile/src/root/useAttempt';
import type { Services } from '../../mobile/src/services/services';
import { readPreferences } from '../../mobile/src/store/preferences';
import { LIGHT } from '../../mobile/src/theme/palette';
import { SPACE, TARGET } from '../../mobile/src/theme/tokens';
import { flip, switches } from '../standIns/switches';
import type { StoreEvents } from '../standIns/withStandIns';

type Props = { services: Services & { storeEvents: StoreEvents }; children?: ReactNode };

function OpenPanel({ services: { storage, storeEvents } }: Props): ReactNode {
  const { result: preferences } = useAttempt(useCallback(() => readPreferences(storage), [storage]));
  if (!preferences) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Shell theme={preferences.theme}>
        <Portal.Host>
          <StandInSheet storeEvents={storeEvents} />
        </Portal.Host>
      </Shell>
    </View>
  );
}

/** Wraps the app. Its handle sits in the page's gutter, where there is no control to cover. */
export function StandInPanel({ services, children }: Props): ReactNode {
  const { panelOpen } = useSyncExternalStore(switches.subscribe, switches.getState);
  return (
    <View style={styles.fill}>
      {children}
      <Pressable
        role="button"
        aria-label="Stand-ins"
        testID="stand-in-handle"
        onPress={() => flip({ panelOpen: true })}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      {panelOpen && <OpenPanel services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { position: 'absolute', left: 0, top: '45%', width: SPACE.m, height: TARGET, paddingLeft: 3 },
  grip: { flex: 1, width: 5, borderRadius: 3, opacity: 0.5, backgroundColor: LIGHT.violet },
});
