import { createFunctions } from './createFunctions';
import { storeVerifiers } from './stores/storeVerifiers';

export const { verifyPurchase, deleteAccount } = createFunctions(storeVerifiers(process.env), [
  'APP_STORE_PRIVATE_KEY',
]);
