import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import cors from 'cors';
import express from 'express';
import multer from 'multer';
import type { Outcome } from './conditions';
import type { PlainRequest } from './router';

export type Answer = (request: PlainRequest) => Promise<Outcome>;

async function requestOf({
  method,
  url,
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): Promise<PlainRequest> {
  const photo = data instanceof FormData ? (data.get('photo') as Blob) : undefined;
  return {
    method: method!,
    path: url!,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : undefined,
    photo: photo && Buffer.from(await photo.arrayBuffer()),
    authorization: headers.get('Authorization')?.toString(),
    idempotencyKey: headers.get('Idempotency-Key')?.toString(),
  };
}

/** Fails in the ways that axios's own adapters do, and keeps to a request's timeout and signal. */
export function adapterFor(answer: Answer): AxiosAdapter {
  return async (config) => {
    const request = await requestOf(config);
    let timer: NodeJS.Timeout | undefined;
    const reply = await new Promise<Exclude<Outcome, 'no-answer'>>((resolve, reject) => {
      const timeOut = () => reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config));
      if (config.timeout) timer = setTimeout(timeOut, config.timeout);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      answer(request).then((outcome) => outcome === 'no-answer' || resolve(outcome), reject);
    }).finally(() => clearTimeout(timer));
    if (reply === 'cut-off') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, type, body } = reply;
    const response = { status, statusText: '', headers: { 'content-type': type }, data: body, config };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}

/** Serves on a free port of the loopback. */
export async function listen(answer: Answer) {
  const server = express()
    .use(cors(), express.json(), multer().single('photo'))
    .use(async (request, response) => {
      const { method, path, query, body, file, headers } = request;
      const sender = { authorization: headers.authorization, idempotencyKey: request.get('Idempotency-Key') };
      const outcome = await answer({ method, path, query, body, photo: file?.buffer, ...sender });
      if (outcome === 'cut-off') response.destroy();
      else if (outcome !== 'no-answer') response.status(outcome.status).type(outcome.type).send(outcome.body);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
