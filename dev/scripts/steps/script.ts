import { fileURLToPath } from 'node:url';

import { execa, ExecaError } from 'execa';

/** A problem that one line explains, so it is shown without a stack. */
export class Refusal extends Error {}

const stopping = new AbortController();
const cleanUps: (() => unknown)[] = [];

/** Runs a tool with its output shown, and ends it when the script ends. */
export const run = execa({
  stdio: 'inherit',
  preferLocal: true,
  cancelSignal: stopping.signal,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
});

/** Runs a tool whose output matters only if it fails. */
export const runQuietly = run({ stdio: ['ignore', 'pipe', 'pipe'] });

/** Registers the undoing of something that is about to start. */
export function onStop(cleanUp: () => unknown): void {
  stopping.signal.throwIfAborted();
  cleanUps.unshift(cleanUp);
}

/** Runs a script from the repository's root, and cleans up whether it finishes, fails or is interrupted. */
export async function script(main: (args: string[]) => Promise<unknown>): Promise<never> {
  process.chdir(fileURLToPath(new URL('../../..', import.meta.url)));
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const finished = main(process.argv.slice(2)).then(() => 0, report);
  const exitCode = await Promise.race([interrupted, finished]);
  stopping.abort();
  for (const cleanUp of cleanUps) await cleanUp();
  process.exit(exitCode);
}

function report(error: unknown): number {
  if (!stopping.signal.aborted) {
    console.error(error instanceof Refusal || error instanceof ExecaError ? error.message : error);
  }
  return 1;
}
