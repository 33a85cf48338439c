import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import express from 'express';
import { runExpo } from '../../dev/expo';

/** Exports the preview's production web build into a folder. PREVIEW_BUILD names a build to use instead. */
export async function buildPreview(folder: string): Promise<string> {
  if (process.env.PREVIEW_BUILD) return resolve(process.env.PREVIEW_BUILD);
  const args = ['export', '--platform', 'web', '--output-dir', resolve(folder)];
  const expo = runExpo('dev', args, {}, ['ignore', 'ignore', 'pipe']);
  const [complaints, [exitCode]] = await Promise.all([text(expo.stderr!), once(expo, 'exit')]);
  if (exitCode !== 0) throw new Error(`The web build failed.\n${complaints}`);
  return resolve(folder);
}

/** Serves a build on loopback. Any path opens the app, as a link does on a phone. */
export async function servePreview(build: string) {
  const server = express()
    .use(express.static(build))
    .use((_request, response) => response.sendFile('index.html', { root: build }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
