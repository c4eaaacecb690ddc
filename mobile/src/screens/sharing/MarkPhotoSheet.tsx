import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { PhotoView } from '../../components/PhotoView';
import { Sheet } from '../../components/Sheet';
import { WhoIsInIt } from '../../components/WhoIsInIt';
import { useRecord } from '../../hooks/useRecords';
import { RADIUS } from '../../theme/tokens';

const TALLEST = 280;

export function MarkPhotoSheet({ photoId, onClose }: { photoId: string; onClose: () => void }): ReactNode {
  const photo = useRecord('photos', photoId);
  if (!photo) return null;
  const aspectRatio = photo.width / photo.height;
  return (
    <Sheet title="Photo" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <PhotoView
        photoId={photoId}
        size="full"
        style={{
          aspectRatio,
          width: '100%',
          maxWidth: TALLEST * aspectRatio,
          alignSelf: 'center',
          borderRadius: RADIUS.field,
        }}
      />
      <WhoIsInIt photo={photo} />
    </Sheet>
  );
}
