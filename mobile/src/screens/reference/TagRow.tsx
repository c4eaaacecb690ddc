import type { ReactNode } from 'react';

import { Row } from '../../components/Row';
import type { Tag } from '../../domain/records/tag';
import { useGo } from '../../hooks/useGo';

export function TagRow({ tag }: { tag: Tag }): ReactNode {
  const go = useGo();
  return (
    <Row
      title={`${tag.code} ${tag.label}`}
      subtitle={tag.description}
      onPress={() => go.to('Tag', { id: tag.id })}
    />
  );
}
