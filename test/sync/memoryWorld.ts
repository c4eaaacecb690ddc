import { openDevice } from './device';
import { createMemoryServer } from './memoryCloud';
import type { MediaStore } from '../../mobile/src/services/mediaStore';

export const UID = 'tess';
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Starts the clock afresh, and gives a server in memory with a way to add devices to it. */
export function memoryWorld(options: { mediaStore?: MediaStore; latency?: () => number } = {}) {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 10) });
  const server = createMemoryServer();
  async function addDevice() {
    const { cloud, link } = server.connect(options.latency);
    return Object.assign(await openDevice(cloud, UID, options.mediaStore), { link });
  }
  return { server, addDevice, settle: () => pass(50 * SECOND) };
}
