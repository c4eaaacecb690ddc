import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useServerSession } from '../../hooks/useServerSession';
import type { Destination } from '../../navigation/routes';
import { selectChildren, selectProfile } from '../../store/people';
import { AccessNotice } from '../account/AccessNotice';
import { SyncNotice } from '../sync/SyncNotice';

/** Whatever needs her attention. Usually there is nothing. */
export function HomeNotices(): ReactNode {
  const go = useGo();
  const lapsed = useServerSession() === 'lapsed';
  const draft = useAppSelector(({ drafts, status }) =>
    status.openEditors === 0 ? Object.values(drafts).at(-1) : undefined,
  );
  const isUnsigned = useAppSelector((state) => {
    const { displayName, serviceName } = selectProfile(state);
    return selectChildren(state).length > 0 && !displayName && !serviceName;
  });
  return (
    <>
      {lapsed && (
        <Notice
          kind="warning"
          text="Sign in again to keep syncing. You can carry on working meanwhile."
          action={{ label: 'Sign in', onPress: () => go.to('SignInAgain') }}
        />
      )}
      <AccessNotice />
      <SyncNotice />
      {draft && (
        <Notice
          icon="time"
          text={`You have an unsaved ${draft.noun}.`}
          action={{
            label: 'Continue',
            onPress: () => go.to(...([draft.route.name, draft.route.params] as Destination)),
          }}
        />
      )}
      {isUnsigned && (
        <Notice
          icon="person"
          text="Add your name and service, to go on everything you print."
          action={{ label: 'Add them', onPress: () => go.to('ProfileEditor') }}
        />
      )}
    </>
  );
}
