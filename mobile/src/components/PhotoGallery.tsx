import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { PhotoView } from './PhotoView';
import { Sheet } from './Sheet';
import { Grid } from './Stack';
import { Touchable } from './Touchable';
import { WhoIsInIt } from './WhoIsInIt';
import { useRecord } from '../hooks/useRecords';
import { RADIUS } from '../theme/tokens';

type Props = {
  photoIds: readonly string[];
  onRemove?: (photoId: string) => void;
  /** One more cell, after the photos. */
  children?: ReactNode;
};

/** Thumbnails. Each opens large, with who is in it. */
export function PhotoGallery({ photoIds, onRemove, children }: Props): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = useRecord('photos', openId);
  const close = (): void => setOpenId(undefined);
  if (photoIds.length === 0 && !children) return null;
  return (
    <>
      <Grid columns={children || photoIds.length > 2 ? 3 : 2} gap="s">
        {photoIds.map((photoId, index) => (
          <Touchable key={photoId} aria-label={`Photo ${index + 1}`} onPress={() => setOpenId(photoId)}>
            <PhotoView photoId={photoId} style={styles.thumbnail} />
          </Touchable>
        ))}
        {children}
      </Grid>
      {openId !== undefined && (
        <Sheet
          title="Photo"
          onClose={close}
          footer={
            onRemove && (
              <Button
                label="Remove photo"
                variant="soft"
                danger
                onPress={() => {
                  close();
                  onRemove(openId);
                }}
              />
            )
          }
        >
          <PhotoView
            photoId={openId}
            size="full"
            style={[styles.thumbnail, open && { aspectRatio: open.width / open.height }]}
          />
          {open && <WhoIsInIt photo={open} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 1, borderRadius: RADIUS.field } });
