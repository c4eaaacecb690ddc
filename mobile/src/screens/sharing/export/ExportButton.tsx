import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useExporter } from './useExporter';
import { Button } from '../../../components/Button';
import type { Bundle } from '../../../domain/export/bundle';
import type { Page } from '../../../pages/page';

/** It is off while there is no bundle, or another export is being made. */
export function ExportButton({
  bundle,
  preparing,
}: {
  bundle?: Bundle<Page[]>;
  preparing?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { busy, start } = useExporter();
  return (
    <Button
      label="Export ZIP"
      icon="folder-open"
      busy={preparing}
      disabled={!bundle || busy}
      onPress={() => bundle && start(bundle, () => navigation.isFocused())}
    />
  );
}
