import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AccountApp } from './AccountApp';
import { PreferencesProvider } from './PreferencesProvider';
import { Problem } from './Problem';
import { SessionProvider } from './SessionProvider';
import { EndOfSplash, Shell } from './Shell';
import { usePreferences } from '../hooks/usePreferences';
import { ServicesContext } from '../hooks/useSession';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { Services } from '../services/services';

function SignedInOrOut(): ReactNode {
  const { account } = usePreferences().preferences;
  if (account) {
    return (
      <SessionProvider key={account.uid} account={account}>
        <AccountApp />
        <EndOfSplash />
      </SessionProvider>
    );
  }
  return (
    <>
      <SignInScreen />
      <EndOfSplash />
    </>
  );
}

/** Makes the root component from the services that an entry point hands in. */
export function createApp(services: Services): () => ReactNode {
  void preventAutoHideAsync();
  return function App() {
    return (
      <ServicesContext value={services}>
        <PreferencesProvider>
          <SignedInOrOut />
        </PreferencesProvider>
      </ServicesContext>
    );
  };
}

/** The root component of a build that was made without its Firebase settings. */
export function NotConfigured(): ReactNode {
  return (
    <Shell theme="system">
      <Problem
        title="This build isn’t connected"
        text="It was made without its Firebase settings, so nobody can sign in. Whoever builds Fairywren needs to fill in mobile/.env and build it again."
      />
    </Shell>
  );
}
