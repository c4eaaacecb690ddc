import { useMemo, useState, type ReactNode } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { Header } from '../../../components/Header';
import { THEME_IDS } from '../../../domain/records/creation';
import { useRecordsState } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { THEMES } from '../../../pages/themes/themes';
import { selectProfile } from '../../../store/people';
import { packOf } from '../../../store/planningPack';
import { ShareView } from '../../sharing/ShareView';
import { packJob, weekJob, workingCopyJob } from '../jobs';

export function WallProgramScreen({ route: { params } }: ScreenProps<'WallProgram'>): ReactNode {
  const save = useSave();
  const state = useRecordsState();
  const job = useMemo(() => weekJob(state, params.monday), [state, params]);
  const [choosing, setChoosing] = useState(false);
  const profile = selectProfile(state);
  return (
    <>
      <Header
        actions={[
          { label: 'Change the theme', icon: 'color-palette-outline', onPress: () => setChoosing(true) },
        ]}
      />
      <ShareView job={job} />
      {choosing && (
        <ActionSheet
          title="Theme"
          onClose={() => setChoosing(false)}
          actions={THEME_IDS.map((wallThemeId) => ({
            label: THEMES[wallThemeId].name,
            icon:
              wallThemeId === (profile.wallThemeId ?? THEME_IDS[0]) ? 'checkmark-circle' : 'ellipse-outline',
            onPress: () => save([{ collection: 'profile', record: { ...profile, wallThemeId } }]),
          }))}
        />
      )}
    </>
  );
}

export function WorkingCopyScreen({ route: { params } }: ScreenProps<'WorkingCopy'>): ReactNode {
  const state = useRecordsState();
  return <ShareView job={useMemo(() => workingCopyJob(state, params.monday), [state, params])} />;
}

export function PackPreviewScreen({ route: { params } }: ScreenProps<'PackPreview'>): ReactNode {
  const state = useRecordsState();
  return (
    <ShareView
      job={useMemo(
        () => packJob(packOf(state, params.start, params.end, params.reflectionIds)),
        [state, params],
      )}
    />
  );
}
