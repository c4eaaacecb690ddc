import { startEmulators } from './steps/emulators';
import { requireFreePorts } from './steps/prerequisites';
import { onStop, run, script } from './steps/script';
import { DEMO_LOGIN } from '../demo/login';
import { ensureUser, grantEntitlement } from '../emulators/admin';

const PORT = 8081;
const DATA_FOLDER = '.cache/emulator-data';

await script(async (args) => {
  const lan = args.includes('--lan');
  await requireFreePorts([PORT]);
  await startEmulators({ dataFolder: DATA_FOLDER, lan });
  onStop(() => console.log(`\nKeeping accounts and records in ${DATA_FOLDER}…`));
  await grantEntitlement(await ensureUser(DEMO_LOGIN));

  console.log(`
  Fairywren   http://localhost:${PORT}${lan ? ', or scan the code below with Expo Go' : ''}
  Demo login  ${DEMO_LOGIN.email}
  Password    ${DEMO_LOGIN.password}
`);
  await run('expo', ['start', 'dev', '--go', lan ? '--lan' : '--localhost', `--port=${PORT}`]);
});
