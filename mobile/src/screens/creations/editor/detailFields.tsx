import type { ReactNode } from 'react';

import type { Desk } from './useDesk';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { DateField } from '../../../components/fields/DateField';
import { TagField } from '../../../components/fields/TagField';
import { TextField } from '../../../components/fields/TextField';
import { LIMITS } from '../../../domain/records/fields';
import { frameworkFor } from '../../../domain/tags';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { templateOf } from '../../../pages/creations/catalogue';
import { withChildren } from '../../../store/creations';

export function TitleFields({ desk: { creation, change, focus } }: { desk: Desk }): ReactNode {
  return (
    <>
      <TextField
        label="Title"
        placeholder={templateOf(creation).title}
        limit={LIMITS.line}
        autoFocus={focus?.part === 'title'}
        value={creation.title}
        onChange={(title) => change({ title }, { field: 'title', before: creation.title, after: title })}
      />
      <DateField label="Date" value={creation.date} onChange={(date) => date && change({ date })} />
    </>
  );
}

export function ChildrenField({ desk: { creation, change } }: { desk: Desk }): ReactNode {
  const { store } = useSession();
  return (
    <ChildChooser
      label={creation.kind === 'certificate' ? 'Who gets one?' : 'Who is in it?'}
      value={creation.childIds}
      onChange={(childIds) => change(withChildren(store.getState(), creation, childIds))}
    />
  );
}

export function OutcomesField({ desk: { creation, change } }: { desk: Desk }): ReactNode {
  const child = useRecord('children', creation.childIds[0]);
  return (
    <TagField
      label="Outcomes and tags"
      frameworkId={child && frameworkFor(child, creation.date)}
      value={creation.tagIds}
      onChange={(tagIds) => change({ tagIds })}
    />
  );
}
