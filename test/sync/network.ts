import { APP_TIMEOUT_MS } from '@zestover/core';
import type { MemoryServer } from '../memory-server';
import { meet, type Failure, type Outcome } from '../memory-server/conditions';
import type { PlainReply, PlainRequest } from '../memory-server/router';
import { adapterFor } from '../memory-server/transports';
import { wait } from './phone';

interface Flight {
  request: PlainRequest;
  sentAt: number;
  reply?: PlainReply;
  end(outcome: Outcome): void;
}

/** One phone's connection, on which nothing moves until it is told to. `pick` chooses among what is under way. */
export function createNetwork(server: MemoryServer) {
  let flights: Flight[] = [];
  let editsSent: PlainRequest[] = [];

  /** A request that the phone has given up on is gone. */
  const underWay = () => (flights = flights.filter(({ sentAt }) => Date.now() - sentAt < APP_TIMEOUT_MS));
  const picked = (pick: number) => underWay()[pick % flights.length];
  const isRead = ({ request }: Flight) => request.method === 'get';
  const carryOut = async (flight: Flight) => (flight.reply ??= await server.carryOut(flight.request));

  async function finish(pick: number, failure?: Failure) {
    const flight = picked(pick);
    flights = flights.filter((other) => other !== flight);
    flight?.end(await meet(failure, () => carryOut(flight)));
  }

  return {
    adapter: adapterFor((request) => {
      if (request.idempotencyKey) editsSent.push(request);
      return new Promise((end) => flights.push({ request, end, sentAt: Date.now() }));
    }),
    finish,

    /** A try that was delayed on its way arrives after all, and nobody hears the reply. */
    async arriveLate(pick: number) {
      const request = editsSent[pick % editsSent.length];
      if (request) await server.carryOut(request);
    },
    dropDelayed: () => void (editsSent = []),

    /** The server does the work, and its reply is still on the way. */
    async reachServer(pick: number) {
      const flight = picked(pick);
      if (flight) await carryOut(flight);
    },

    readsReachServer: () => Promise.all(underWay().filter(isRead).map(carryOut)),

    async finishReads() {
      for (const read of underWay().filter(isRead)) await finish(flights.indexOf(read));
    },

    async finishAll() {
      while (picked(0)) {
        while (picked(0)) await finish(0);
        await wait();
      }
    },

    dropAll: () => void (flights = []),
    /** The place of the edit that is under way, if one is. */
    editInFlight: () =>
      Math.max(
        0,
        underWay().findIndex((flight) => !isRead(flight)),
      ),
  };
}
