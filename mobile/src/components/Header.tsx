import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ActionSheet, type MenuAction } from './ActionSheet';
import { IconButton, type Action } from './Button';
import { Inline } from './Stack';
import { useLatest } from '../hooks/useLatest';
import type { IconName } from '../theme/looks';

type HeaderAction = Action & { icon: IconName };
type Props = { title?: string; actions?: HeaderAction[]; menu?: MenuAction[] };

/** Sets its screen's title, icon buttons and "More" menu. The bar is redrawn only when they look different. */
export function Header({ title, actions = [], menu = [] }: Props): ReactNode {
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const more: HeaderAction = { label: 'More', icon: 'ellipsis-horizontal', onPress: () => setMenuOpen(true) };
  const buttons = menu.length > 0 ? [...actions, more] : actions;
  const latest = useLatest(buttons);
  const appearance = JSON.stringify(buttons);

  useLayoutEffect(() => {
    const headerRight = (): ReactNode => (
      <Inline gap="none">
        {latest.current.map((button, index) => (
          <IconButton key={button.label} {...button} onPress={() => latest.current[index]?.onPress()} />
        ))}
      </Inline>
    );
    navigation.setOptions({
      ...(title && { headerTitle: title }),
      headerRight: latest.current.length > 0 ? headerRight : undefined,
    });
  }, [navigation, title, appearance, latest]);

  return menuOpen && <ActionSheet title="More" actions={menu} onClose={() => setMenuOpen(false)} />;
}
