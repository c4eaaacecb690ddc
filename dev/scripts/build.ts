import { bundleFunctions } from './steps/functions';
import { run, script } from './steps/script';

await script(async () => {
  await bundleFunctions('functions/src/index.ts', 'functions');
  await run('expo', [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps=external',
    'mobile',
  ]);
});
