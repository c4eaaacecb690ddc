import type { ReactNode } from 'react';
import { View } from 'react-native';

import { distinctName } from '../../domain/children';
import { toggled } from '../../domain/lists';
import type { Child } from '../../domain/records/child';
import { useAppSelector } from '../../hooks/useRecords';
import { selectChildren } from '../../store/people';
import { makeStyles } from '../../theme/usePalette';
import { Avatar } from '../Avatar';
import { Icon, IconDisc } from '../Icon';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type InputProps } from './Field';

const SIZE = 48;

type ChoiceProps = { label: string; checked: boolean; onPress: () => void; children: ReactNode };

function Choice({ label, checked, onPress, children }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, checked && styles.lit]}>
        {children}
        {checked && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={13} tone="onHue" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={checked ? 'violet' : 'secondary'}
        centred
        numberOfLines={2}
        style={styles.name}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type Props = InputProps<string[]> & {
  /** Who can be chosen. By default, the active children and anyone already chosen. */
  options?: readonly Child[];
  /** Choosing one lets go of the others. */
  single?: boolean;
  /** Whether one tap can choose them all. */
  everyone?: boolean;
  /** Who is in the house, if that tap should leave out the rest. */
  hereIds?: string[];
};

export function ChildChooser({
  value,
  onChange,
  options,
  single,
  everyone = !single,
  hereIds = [],
  ...labelled
}: Props): ReactNode {
  const children = useAppSelector(selectChildren);
  const shown = options ?? children.filter((child) => child.active || value.includes(child.id));
  const allIds = hereIds.length > 0 ? hereIds : shown.map((child) => child.id);
  const allChosen = allIds.every((id) => value.includes(id));
  return (
    <Field
      {...labelled}
      hint={shown.length === 0 ? 'Children you add on Home will appear here.' : labelled.hint}
    >
      <Inline wrap top gap="xs" role="group" aria-label={labelled.label}>
        {shown.map((child) => (
          <Choice
            key={child.id}
            label={distinctName(child, shown)}
            checked={value.includes(child.id)}
            onPress={() => onChange(single ? [child.id] : toggled(value, child.id))}
          >
            <Avatar person={child} size={SIZE} />
          </Choice>
        ))}
        {everyone && shown.length > 2 && (
          <Choice
            label={hereIds.length > 0 ? 'All here' : 'Everyone'}
            checked={allChosen}
            onPress={() => onChange(allChosen ? [] : allIds)}
          >
            <IconDisc icon="people" hue="grey" size={SIZE} />
          </Choice>
        )}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles((palette) => ({
  choice: { width: 70, alignItems: 'center', gap: 2, paddingBottom: 4 },
  name: { maxWidth: '100%' },
  ring: { padding: 2, borderRadius: SIZE, borderWidth: 2.5, borderColor: 'transparent' },
  lit: { borderColor: palette.violet },
  tick: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.violet,
  },
}));
