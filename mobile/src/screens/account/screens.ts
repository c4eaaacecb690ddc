import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SubscriptionScreen } from './SubscriptionScreen';
import type { AccountRoutes } from '../../navigation/routes/account';
import type { ScreenTable } from '../../navigation/screenTable';

export const ACCOUNT_SCREENS: ScreenTable<AccountRoutes> = {
  Subscription: { title: 'Subscription', screen: () => SubscriptionScreen },
  DeleteAccount: { title: 'Delete account', screen: () => DeleteAccountScreen },
};
