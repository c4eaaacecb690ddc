import type { ReactNode } from 'react';

import { toggled } from '../../domain/lists';
import { MAX_PHOTOS } from '../../domain/records/fields';
import type { PhotoImportOptions } from '../../hooks/usePhotoImport';
import { RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';
import { Icon } from '../Icon';
import { PhotoGallery } from '../PhotoGallery';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type InputProps } from './Field';
import { PhotoAdder } from './PhotoAdder';

type Props = InputProps<string[]> &
  Pick<PhotoImportOptions, 'editor' | 'childIds' | 'png'> & { most?: number };

export function PhotoField({
  value,
  onChange,
  editor,
  childIds,
  png,
  most = MAX_PHOTOS,
  ...labelled
}: Props): ReactNode {
  const styles = useStyles();
  const room = most - value.length;
  return (
    <Field
      {...labelled}
      hint={room === 0 && most > 1 ? `That’s the most it holds: ${most} photos.` : labelled.hint}
    >
      <PhotoAdder
        editor={editor}
        childIds={childIds}
        png={png}
        room={room}
        onAdd={(photoIds) => onChange([...value, ...photoIds])}
      >
        {(open, busy) => {
          const well = room > 0 && (
            <Touchable disabled={busy} onPress={open} style={styles.well}>
              <Icon name={busy ? 'hourglass-outline' : 'camera-outline'} size={26} tone="violet" />
              <Text variant="caption" tone="violet" centred>
                {busy ? 'Adding…' : 'Add photo'}
              </Text>
            </Touchable>
          );
          if (value.length === 0) return well;
          return (
            <PhotoGallery photoIds={value} onRemove={(photoId) => onChange(toggled(value, photoId))}>
              {well}
            </PhotoGallery>
          );
        }}
      </PhotoAdder>
    </Field>
  );
}

const useStyles = makeStyles((palette) => ({
  well: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.border,
  },
}));
