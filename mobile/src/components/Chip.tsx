import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from '../theme/looks';
import type { Hue } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { makeStyles, usePalette } from '../theme/usePalette';

type Props = Omit<Action, 'danger'> & {
  /** Makes the chip a tick box, or with `single` one of a set of radio buttons. */
  checked?: boolean;
  single?: boolean;
  /** Tapping it takes it away. */
  removable?: boolean;
  name?: string;
};

export function Chip({ label, onPress, icon, disabled, checked, single, removable, name }: Props): ReactNode {
  const styles = useStyles();
  const lit = checked || removable;
  const tone = lit ? 'violet' : 'secondary';
  const choiceRole = single ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={checked === undefined ? 'button' : choiceRole}
      aria-checked={checked}
      aria-label={removable ? `Remove ${label}` : name}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, lit && styles.lit]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {removable && <Icon name="close" size={16} tone={tone} />}
    </Touchable>
  );
}

/** A small label that cannot be tapped: a status, a tag. */
export function Pill({
  label,
  hue = 'grey',
  icon,
}: {
  label: string;
  hue?: Hue;
  icon?: IconName;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().tint[hue] }]}>
      {icon && <Icon name={icon} size={13} tone={hue} />}
      <Text variant="caption" tone={hue}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  lit: { borderColor: palette.violet, backgroundColor: palette.tint.violet },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
}));
