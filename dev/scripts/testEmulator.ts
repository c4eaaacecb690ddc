import { EMULATOR_ENV, startEmulators } from './steps/emulators';
import { run, script } from './steps/script';

await script(async (args) => {
  await startEmulators();
  await run('jest', ['--selectProjects=emulator', '--runInBand', ...args], { env: EMULATOR_ENV });
});
