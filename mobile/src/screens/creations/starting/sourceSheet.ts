import type { CreationSource } from '../../../domain/creations/material';

export type SourceSheetProps = {
  /** What is chosen now, which may be of another kind. */
  source?: CreationSource;
  onPick: (source: CreationSource) => void;
  onClose: () => void;
};
