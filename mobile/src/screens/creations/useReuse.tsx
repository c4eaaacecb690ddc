import { useState, type ReactNode } from 'react';

import { SaveTemplateSheet } from './SaveTemplateSheet';
import type { MenuAction } from '../../components/ActionSheet';
import { duplicateOf } from '../../domain/creations/start';
import type { Creation } from '../../domain/records/creation';
import { useGo } from '../../hooks/useGo';
import { useSave } from '../../hooks/useSave';

/** The two ways to reuse a creation, as menu actions, and the sheet that one of them opens. */
export function useReuse(creation: Creation): {
  duplicate: MenuAction;
  asTemplate: MenuAction;
  sheet: ReactNode;
} {
  const go = useGo();
  const save = useSave();
  const [naming, setNaming] = useState(false);

  async function duplicate(): Promise<void> {
    const record = duplicateOf(creation);
    if (await save([{ collection: 'creations', record }], { message: 'You’re working on a copy' })) {
      go.to('CreationEditor', { id: record.id });
    }
  }

  return {
    duplicate: { label: 'Duplicate', icon: 'duplicate', onPress: duplicate },
    asTemplate: { label: 'Save as my template', icon: 'bookmark', onPress: () => setNaming(true) },
    sheet: naming && <SaveTemplateSheet creation={creation} onClose={() => setNaming(false)} />,
  };
}
