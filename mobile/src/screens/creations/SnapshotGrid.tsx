import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FewAtATime } from '../../components/FewAtATime';
import { Icon } from '../../components/Icon';
import { PhotoView } from '../../components/PhotoView';
import { Grid } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Snapshot } from '../../domain/creations/material';
import { formatDay } from '../../domain/dates';
import { toggled } from '../../domain/lists';
import { RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

type Props = {
  snapshots: readonly Snapshot[];
  value: string[];
  onChange: (photoIds: string[]) => void;
  most: number;
  /** Said when there are no photos. */
  empty: string;
};

/** Photos from the children's records, to tick. */
export function SnapshotGrid({ snapshots, value, onChange, most, empty }: Props): ReactNode {
  const styles = useStyles();
  if (snapshots.length === 0) return <Text tone="muted">{empty}</Text>;
  return (
    <FewAtATime items={snapshots} step={24}>
      {(shown) => (
        <Grid columns={3} gap="s">
          {shown.map(({ photoId, date }, index) => {
            const checked = value.includes(photoId);
            return (
              <Touchable
                key={photoId}
                role="checkbox"
                aria-checked={checked}
                aria-label={`Photo ${index + 1}, ${formatDay(date)}`}
                disabled={!checked && value.length >= most}
                onPress={() => onChange(toggled(value, photoId))}
              >
                <PhotoView photoId={photoId} style={[styles.photo, checked && styles.chosen]} />
                <View style={styles.tick}>
                  <Icon
                    name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    tone={checked ? 'violet' : 'muted'}
                  />
                </View>
              </Touchable>
            );
          })}
        </Grid>
      )}
    </FewAtATime>
  );
}

const useStyles = makeStyles((palette) => ({
  photo: { aspectRatio: 1, borderRadius: RADIUS.field },
  chosen: { borderWidth: 3, borderColor: palette.violet },
  tick: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
}));
