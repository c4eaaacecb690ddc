import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { usePhotoUri } from '../hooks/usePhotoUri';
import type { PhotoSize } from '../services/photos';
import { makeStyles } from '../theme/usePalette';

const MISSING = 'This photo is not on this device';

type Props = { photoId: string; size?: PhotoSize; style: StyleProp<ViewStyle> };

/** A photo, filling the box that its style gives it. */
export function PhotoView({ photoId, size = 'thumbnail', style }: Props): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, size);
  return (
    <View style={[styles.box, style]}>
      {/* A disk cache would keep a copy after the photo is deleted. */}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo"
          cachePolicy="memory"
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <View role="img" aria-label={MISSING} style={styles.missing}>
          <Icon name="cloud-offline-outline" />
          {size === 'full' && (
            <Text variant="detail" tone="muted" centred>
              {MISSING}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  box: { overflow: 'hidden', justifyContent: 'center', backgroundColor: palette.tint.grey },
  missing: { alignItems: 'center' },
}));
