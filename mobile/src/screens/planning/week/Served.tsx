import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Board } from '../../../domain/planning/board';
import { namesOf } from '../../../domain/planning/calendar';
import type { Child } from '../../../domain/records/child';
import { RADIUS } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';
import { useCalendar } from '../useCalendar';

/** Who has nothing planned for them. Tapping a face plans for that child. */
export function Served({
  board: { attending, unserved },
  onPlanFor,
}: {
  board: Board;
  onPlanFor: (child: Child) => void;
}): ReactNode {
  const styles = useStyles();
  const calendar = useCalendar();
  const all = unserved.length === 0;
  const tone = all ? 'green' : 'amber';
  return (
    <Stack gap="xs" style={styles.served}>
      <Inline>
        <Icon name={all ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
        <Text variant="label" tone={tone}>
          {all
            ? `Something is planned for ${attending.length > 2 ? `all ${attending.length} children` : namesOf(attending, calendar)}`
            : `Nothing planned for ${namesOf(unserved, calendar, 'or')}`}
        </Text>
      </Inline>
      {!all && (
        <Inline wrap gap="none" style={styles.faces}>
          {unserved.map((child) => (
            <Touchable
              key={child.id}
              aria-label={`Plan for ${namesOf([child], calendar)}`}
              onPress={() => onPlanFor(child)}
              style={styles.child}
            >
              <Avatar person={child} size={36} />
              <View style={styles.plus}>
                <Icon name="add" size={13} tone="onHue" />
              </View>
            </Touchable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  served: { paddingHorizontal: 14, paddingVertical: 10 },
  // Seven fit across the narrowest phone.
  faces: { marginRight: -14 },
  child: { justifyContent: 'center' },
  plus: {
    position: 'absolute',
    right: 4,
    bottom: 2,
    padding: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.amber,
  },
}));
