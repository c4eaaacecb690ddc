import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

type Reply = [status: number, body?: object];

/** A store's API on loopback, for the length of the test file. */
export function mockStore(reply: (request: IncomingMessage) => Reply | Promise<Reply>) {
  const store = { origin: '', outage: undefined as number | 'hang up' | undefined };
  const server = createServer(async (request, response) => {
    if (store.outage === 'hang up') return response.destroy();
    const [status, body] = store.outage ? [store.outage] : await reply(request);
    return response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    store.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterEach(() => {
    store.outage = undefined;
  });
  afterAll(() => once(server.close(), 'close'));
  return store;
}

export const OUTAGES = [401, 429, 500, 'hang up'] as const;
