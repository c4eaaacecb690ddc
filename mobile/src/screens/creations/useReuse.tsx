import { useState, type ReactNode } from 'react';

import { SaveTemplateSheet } from './SaveTemplateSheet';
import type { MenuAction } from '../../components/ActionSheet';
import { duplicateOf } from '../../domain/creations/start';
import type { Creation } from '../../domain/records/creation';
import { useGo } from '../../hooks/useGo';
import { useSave } from '../../hooks/useSave';

type Reuse = Record<'duplicate' | 'asTemplate', (creation: Creation) => MenuAction> & { sheet: ReactNode };

/** The two ways to reuse a creation, as menu actions, and the sheet that one of them opens. */
export function useReuse(): Reuse {
  const go = useGo();
  const save = useSave();
  const [naming, setNaming] = useState<Creation>();

  async function duplicate(creation: Creation): Promise<void> {
    const record = duplicateOf(creation);
    if (await save([{ collection: 'creations', record }], { message: 'You’re working on a copy' })) {
      go.to('CreationEditor', { id: record.id });
    }
  }

  return {
    duplicate: (creation) => ({ label: 'Duplicate', icon: 'duplicate', onPress: () => duplicate(creation) }),
    asTemplate: (creation) => ({
      label: 'Save as my template',
      icon: 'bookmark',
      onPress: () => setNaming(creation),
    }),
    sheet: naming && <SaveTemplateSheet creation={naming} onClose={() => setNaming(undefined)} />,
  };
}
