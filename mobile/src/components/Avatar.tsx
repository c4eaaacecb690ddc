import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoView } from './PhotoView';
import { Text } from './Text';
import type { Child } from '../domain/records/child';
import type { Hue } from '../theme/palette';
import { FONT } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const HUES: Hue[] = ['violet', 'teal', 'orange', 'blue', 'pink', 'green', 'amber'];

type Props = { person: Pick<Child, 'firstName' | 'lastName' | 'photoId'>; size?: number };

export function Avatar({ person, size = 44 }: Props): ReactNode {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const hue = HUES[sumBy([...person.firstName], (letter) => letter.charCodeAt(0)) % HUES.length] ?? 'violet';
  const initials = [person.firstName, person.lastName].map((name) => toArray(name.trim())[0] ?? '').join('');
  return (
    <View aria-hidden style={[styles.disc, shape, { backgroundColor: palette.tint[hue] }]}>
      {person.photoId ? (
        <PhotoView photoId={person.photoId} style={shape} />
      ) : (
        <Text
          tone={hue}
          allowFontScaling={false}
          style={{ fontFamily: FONT.bold, fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
