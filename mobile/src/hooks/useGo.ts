import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useEnsureAccess } from './useEnsureAccess';
import type { Destination } from '../navigation/routes';

type Go = {
  to: (...destination: Destination) => void;
  /** For a screen that creates or edits: the Paywall comes first if the account is read-only. */
  edit: (...destination: Destination) => Promise<void>;
  replace: (...destination: Destination) => void;
  back: () => void;
};

export function useGo(): Go {
  const navigation = useNavigation();
  const ensureAccess = useEnsureAccess();
  return useMemo(() => {
    const to: Go['to'] = (...[name, params]) => {
      // The second tap of a double tap finds its screen already covered.
      if (!navigation.isFocused()) return;
      navigation.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
      );
    };
    return {
      to,
      edit: async (...destination) => {
        if (await ensureAccess()) to(...destination);
      },
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      back: () => navigation.dispatch(CommonActions.goBack()),
    };
  }, [navigation, ensureAccess]);
}
