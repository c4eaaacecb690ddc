import type { ReactNode } from 'react';

import { SignInForm } from './SignInForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useGo } from '../../hooks/useGo';
import { useSession } from '../../hooks/useSession';

export function SignInAgainScreen(): ReactNode {
  const go = useGo();
  const { account } = useSession();
  return (
    <Screen centred>
      <Notice text="Everything you have written is still on this device. It will sync once you have signed in." />
      <SignInForm knownEmail={account.email} onSignedIn={go.back} />
    </Screen>
  );
}
