import { useState, type ReactNode } from 'react';

import { usePhotoImport, type PhotoImportOptions } from '../../hooks/usePhotoImport';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useSession';
import { ActionSheet, type MenuAction } from '../ActionSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Props = PhotoImportOptions & {
  /** Sources besides the camera and the album. */
  moreSources?: MenuAction[];
  /** Draws whatever she taps to add a photo. */
  children: (open: () => void, busy: boolean) => ReactNode;
};

/** The steps between "Add photo" and a stored photo: the device rule, the source, and any refusal. */
export function PhotoAdder({ children, moreSources = [], ...options }: Props): ReactNode {
  const { photoPicker } = useServices();
  const { preferences, prefer } = usePreferences();
  const { pick, busy, trouble } = usePhotoImport(options);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      {children(() => setOpen(true), busy)}
      {trouble && (
        <Notice
          kind="warning"
          text={trouble.message}
          action={trouble.denied ? { label: 'Open Settings', onPress: photoPicker.openSettings } : undefined}
        />
      )}
      {open && !preferences.deviceRuleSeen && (
        <Sheet
          title="Before your first photo"
          onClose={close}
          footer={<Button label="I understand" onPress={() => prefer({ deviceRuleSeen: true })} />}
        >
          <Text>
            In Australian family day care, images of children may be taken, kept or sent only on a device that
            your service has supplied or authorised. That includes drives.
          </Text>
          <Text>
            Fairywren keeps photos inside the app, removes their location and never adds them to your camera
            roll.
          </Text>
        </Sheet>
      )}
      {open && preferences.deviceRuleSeen && (
        <ActionSheet
          title="Add photo"
          onClose={close}
          actions={[
            { label: 'Camera', icon: 'camera', onPress: () => pick('camera') },
            { label: 'Photo album', icon: 'images', onPress: () => pick('album') },
            ...moreSources,
          ]}
        />
      )}
    </>
  );
}
