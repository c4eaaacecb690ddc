import { ACCOUNT_SCREENS } from '../screens/account/screens';
import { CORE_SCREENS } from '../screens/coreScreens';
import { CREATION_SCREENS } from '../screens/creations/screens';
import { DAY_SCREENS } from '../screens/day/screens';
import { IDEAS_SCREENS } from '../screens/ideas/screens';
import { PLANNING_SCREENS } from '../screens/planning/screens';
import { PROGRAM_WEB_SCREENS } from '../screens/programWeb/screens';
import { REFERENCE_SCREENS } from '../screens/reference/screens';
import { SHARING_SCREENS } from '../screens/sharing/screens';
import { SYNC_SCREENS } from '../screens/sync/screens';

export const SCREENS = {
  ...CORE_SCREENS,
  ...PLANNING_SCREENS,
  ...IDEAS_SCREENS,
  ...CREATION_SCREENS,
  ...DAY_SCREENS,
  ...PROGRAM_WEB_SCREENS,
  ...REFERENCE_SCREENS,
  ...SHARING_SCREENS,
  ...SYNC_SCREENS,
  ...ACCOUNT_SCREENS,
};
