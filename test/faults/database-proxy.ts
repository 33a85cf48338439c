import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `cut` hangs up on both ends. `silence` drops everything from then on, hang-ups too, as a dead network does. */
type Fault = 'cut' | 'silence';

interface Trap {
  fault: Fault;
  /** Whether PostgreSQL gets the statement, so that only its answer is lost. */
  when: 'before' | 'after';
  statement: string;
  sprung(): void;
}

/** PostgreSQL ends its greeting, and then each answer, with this and one more byte. */
const READY = 'Z\0\0\0\x05';

/** Stands on loopback between a server and its test database, and fails as a network would. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const links = new Set<Record<Fault, () => void>>();
  let isDead = false;
  let queries = 0;
  let trap: Trap | undefined;

  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (client: Socket) => {
    const database = connect({
      host: hostname,
      port: Number(port || process.env.PGPORT || 5432),
      noDelay: true,
    });
    let isSilent = isDead;
    let awaitsAnswer: Trap | undefined;
    const link = {
      silence: () => void (isSilent = true),
      cut() {
        client.destroy();
        database.destroy();
        links.delete(link);
      },
    };
    function spring({ fault, sprung }: Trap) {
      link[fault]();
      sprung();
    }
    links.add(link);

    client.on('data', (bytes) => {
      if (isSilent) return;
      if (trap && bytes.includes(trap.statement)) {
        [awaitsAnswer, trap] = [trap, undefined];
        if (awaitsAnswer.when === 'before') return spring(awaitsAnswer);
      }
      database.write(bytes);
    });
    database.on('data', (bytes) => (awaitsAnswer ? spring(awaitsAnswer) : isSilent || client.write(bytes)));
    let isGreeted = false;
    database.on('data', (bytes) => {
      if (!bytes.includes(READY, -READY.length - 1)) return;
      if (isGreeted) queries++;
      isGreeted = true;
    });
    const passOnHangUp = () => isSilent || link.cut();
    for (const end of [client, database]) end.on('end', passOnHangUp).on('error', passOnHangUp);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const cutAll = () => links.forEach((link) => link.cut());
  return {
    url: url.href,
    queries: () => queries,
    cutAll,
    /** Silences every connection, and new ones too until `revive`. The silenced ones never speak again. */
    playDead() {
      isDead = true;
      links.forEach((link) => link.silence());
    },
    revive: () => void (isDead = false),
    /** Fails the next connection that sends this SQL, and resolves when it has. */
    fail: (fault: Fault, when: Trap['when'], statement: string) =>
      new Promise<void>((sprung) => (trap = { fault, when, statement, sprung })),
    async close() {
      cutAll();
      await once(proxy.close(), 'close');
    },
  };
}
