import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';
import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';

import { bundleFunctions } from './functions';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { onStop, Refusal } from './script';
import config from '../../../test/firebase.json';
import { EMULATOR_PORTS, PROJECT_ID } from '../../emulators/addresses';

type Options = {
  /** Where accounts and records are kept between runs. Without it the emulators start empty. */
  dataFolder?: string;
  /** Lets phones on the local network connect. */
  lan?: boolean;
};

const LOG_FOLDER = '.cache/emulator-logs';

const PORTS = [
  ...Object.values(config.emulators).flatMap((each) =>
    typeof each === 'object' && 'port' in each ? each.port : [],
  ),
  config.emulators.firestore.websocketPort,
];

/** Points Firebase's server and rules-testing libraries at the emulators. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Resolves once Auth, Firestore and Functions are ready. They stop with the script. */
export async function startEmulators({ dataFolder, lan }: Options = {}): Promise<void> {
  await requireEmulatorTools();
  await requireFreePorts(PORTS);
  await bundleFunctions('dev/functions/index.ts', 'dev/functions');
  await mkdir(LOG_FOLDER, { recursive: true });
  const args = [
    'emulators:start',
    `--only=${Object.keys(EMULATOR_PORTS).join()}`,
    `--project=${PROJECT_ID}`,
    `--config=${resolve(lan ? await writeLanConfig() : 'test/firebase.json')}`,
    ...(dataFolder ? keepDataIn(resolve(dataFolder)) : []),
  ];

  onStop(() => {
    firebase.kill('SIGINT');
    return firebase;
  });
  const firebase = execa('firebase', args, {
    cwd: LOG_FOLDER,
    // Out of the terminal's reach: a second interrupt would make it quit without saving its data.
    detached: true,
    stdin: 'ignore',
    all: true,
    reject: false,
    env: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Starts Java with the least work.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    },
  });

  await new Promise<void>((ready, fail) => {
    createInterface(firebase.all).on('line', (line) => {
      if (line.includes('Failed to load function definition')) fail(new Refusal(line));
      if (line.includes('All emulators ready')) ready();
    });
    void firebase.then(({ all }) => fail(new Refusal(`The emulators did not start.\n${all}`)));
  });
}

function keepDataIn(folder: string): string[] {
  return [`--export-on-exit=${folder}`, ...(existsSync(folder) ? [`--import=${folder}`] : [])];
}

async function writeLanConfig(): Promise<string> {
  const path = 'test/firebase.lan.json';
  const emulators = mapValues(EMULATOR_PORTS, () => ({ host: '0.0.0.0' }));
  await writeFile(path, JSON.stringify(merge({}, config, { emulators })));
  return path;
}
