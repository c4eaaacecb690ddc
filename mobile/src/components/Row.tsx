import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';
import type { Look } from '../theme/looks';
import { SPACE } from '../theme/tokens';

type Props = {
  title: string;
  subtitle?: string;
  tone?: Tone;
  look?: Look;
  /** In place of the look's disc. */
  leading?: ReactNode;
  /** Beside the row and outside its tap, so it can hold a button of its own. */
  trailing?: ReactNode;
  /** Makes the row a tick box. */
  checked?: boolean;
  onPress?: () => unknown;
  /** More lines under the subtitle. */
  children?: ReactNode;
};

export function Row({
  title,
  subtitle,
  tone,
  look,
  leading,
  trailing,
  checked,
  onPress,
  children,
}: Props): ReactNode {
  const tickable = checked !== undefined;
  const content = (
    <>
      {leading ? <View aria-hidden>{leading}</View> : look && <IconDisc {...look} square />}
      <View style={styles.words}>
        <Text variant="subheading" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {tickable && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={checked ? 'violet' : 'muted'}
        />
      )}
      {onPress && !tickable && trailing === undefined && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={tickable ? 'checkbox' : 'button'}
          aria-checked={checked}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    paddingHorizontal: 14,
  },
  words: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.s },
});
