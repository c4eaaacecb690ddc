import type { CollectionName } from '@fairywren/common';

import type { Cloud, CloudDocument } from '../../mobile/src/services/cloud';

type Row = { document: CloudDocument; sequence: number };

const PAGE_SIZE = 5;

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** A server in memory. Its connections can be slow, drop, refuse writes and lose acknowledgements. */
export function createMemoryServer() {
  const collections = new Map<string, Map<string, Row>>();
  const followers = new Set<(rows: Map<string, Row>) => void>();
  let sequence = 0;

  function rowsOf(uid: string, name: CollectionName) {
    const rows = collections.get(`${uid}/${name}`) ?? new Map<string, Row>();
    collections.set(`${uid}/${name}`, rows);
    return rows;
  }

  function write(uid: string, name: CollectionName, document: CloudDocument) {
    const rows = rowsOf(uid, name);
    rows.delete(document.id);
    rows.set(document.id, { document: overTheWire(document), sequence: ++sequence });
    followers.forEach((tell) => tell(rows));
  }

  function connect(latency = () => 10) {
    const link = { reachable: true, acksToLose: 0, tries: 0, refuses: (_document: CloudDocument) => false };
    const travel = () => new Promise((resolve) => setTimeout(resolve, latency()));

    const cloud: Cloud = {
      collection: (uid, name) => ({
        follow(after, { onChanges }) {
          const rows = rowsOf(uid, name);
          let reached = after?.seconds ?? 0;
          let timer: ReturnType<typeof setTimeout> | undefined;

          function deliver() {
            timer = undefined;
            const page = [...rows.values()].filter((row) => row.sequence > reached).slice(0, PAGE_SIZE);
            const current = page.length < PAGE_SIZE;
            reached = page.at(-1)?.sequence ?? reached;
            if (!current) tell(rows);
            const documents = overTheWire(page.map((row) => row.document));
            onChanges({ documents, cursor: { seconds: reached, nanoseconds: 0, id: '' }, current });
          }
          function tell(changed: Map<string, Row>) {
            if (changed === rows) timer ??= setTimeout(deliver, latency());
          }

          followers.add(tell);
          tell(rows);
          return () => {
            followers.delete(tell);
            clearTimeout(timer);
          };
        },

        async transact(id, decide) {
          link.tries++;
          await travel();
          if (!link.reachable) throw new Error('unavailable');
          const held = rowsOf(uid, name).get(id);
          const decision = decide(held && overTheWire(held.document));
          if (decision.writes.some(link.refuses)) throw new Error('permission-denied');
          decision.writes.forEach((document) => write(uid, name, document));
          await travel();
          if (!link.reachable || (link.acksToLose > 0 && link.acksToLose--)) throw new Error('unavailable');
          return decision;
        },
      }),
    };
    return { cloud, link };
  }

  const read = (uid: string, name: CollectionName) =>
    [...rowsOf(uid, name).values()].map((row) => row.document);
  return { connect, write, read };
}
