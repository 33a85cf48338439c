import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Socket } from 'node:net';
import type { ServerParts } from './parts/server-parts';
import { visitorOf } from './services/caller';
import { MINUTE, SECOND } from './services/durations';
import { sweepExpired } from './services/upkeep';
import { StartFailure } from './start-failure';

const SWEEP_EVERY = 10 * MINUTE;
/** Longer than proxies keep an idle connection, so that we never close one that they are about to use. */
const KEEP_ALIVE = 65 * SECOND;
const DRAIN_PAST_DEADLINE = 2 * SECOND;
const IDLE_CHECK_EVERY = SECOND / 20;

export async function listen(port: number, host?: string): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE }).listen(port, host);
  try {
    await once(server, 'listening');
    return server;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new StartFailure(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set PORT to another.`
        : `Cannot listen on port ${port} (${code}): check HOST and PORT.`,
      { cause },
    );
  }
}

function prepareToDrain(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  function hangUpIdle() {
    server.closeIdleConnections();
    // Browsers and proxies open connections ahead of need, and Node does not count those as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async function drain(patience: number): Promise<void> {
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const idleCheck = setInterval(hangUpIdle, IDLE_CHECK_EVERY);
    const lastCall = setTimeout(() => server.closeAllConnections(), patience);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(lastCall);
  };
}

/** Sweeps while the server runs. The function that it returns lets requests finish, and then closes the parts. */
export function keepRunning(server: Server, parts: ServerParts): () => Promise<void> {
  const drain = prepareToDrain(server);
  const sweep = () =>
    sweepExpired(visitorOf(parts)).catch((err: unknown) => parts.log.warn({ err }, 'A sweep failed'));
  let sweeping = sweep();
  const sweeper = setInterval(() => (sweeping = sweep()), SWEEP_EVERY);

  return async () => {
    clearInterval(sweeper);
    await drain(parts.deadlineMs + DRAIN_PAST_DEADLINE);
    await Promise.all([sweeping, parts.receiptReader.close()]);
    await parts.database.destroy();
  };
}

/** Runs an entry point until it is told to stop. A failure to start ends the process with its one sentence. */
export async function runUntilStopped(start: () => Promise<{ stop(): Promise<void> }>): Promise<void> {
  try {
    const { stop } = await start();
    // npm and tsx pass Ctrl-C on, so it can arrive twice: the listeners stay, and the second does nothing.
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await stop();
  } catch (error) {
    if (!(error instanceof StartFailure)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
