import { readFileSync } from 'node:fs';

import { globSync } from 'tinyglobby';

import { Refusal, script } from './steps/script';

const SOURCE_MAPS = {
  iOS: 'mobile/dist/**/ios/*.map',
  Android: 'mobile/dist/**/android/*.map',
  functions: 'functions/lib/*.map',
};

/** Metro names a source from the repository's root, and esbuild from the bundle's folder. */
const DEV_ONLY = /^[./]*(dev|test)\/|\.test\.tsx?$/;

await script(async () => {
  for (const [bundle, pattern] of Object.entries(SOURCE_MAPS)) {
    const sources = globSync(pattern).flatMap(
      (map): string[] => JSON.parse(readFileSync(map, 'utf8')).sources,
    );
    if (sources.length === 0) throw new Refusal(`The ${bundle} bundle has no source map. Run npm run build.`);
    const strays = sources.filter((source) => DEV_ONLY.test(source));
    if (strays.length > 0) throw new Refusal(`The ${bundle} bundle holds ${strays.join(', ')}.`);
    console.log(`None of the ${sources.length} files in the ${bundle} bundle is from dev/ or test/.`);
  }
});
