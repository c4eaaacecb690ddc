import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Inline } from '../../components/Stack';
import type { Child } from '../../domain/records/child';
import { joinWords } from '../../domain/text';

/** A group of children at a glance. */
export function Faces({ of, size }: { of: readonly Child[]; size: number }): ReactNode {
  if (of.length === 0) return null;
  return (
    <Inline
      wrap
      accessible
      role="img"
      aria-label={joinWords(of.map(({ firstName }) => firstName))}
      style={styles.faces}
    >
      {of.map((child) => (
        <Avatar key={child.id} person={child} size={size} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ faces: { gap: 1, flexShrink: 1 } });
