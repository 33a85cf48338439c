import { once } from 'node:events';
import { listen, runUntilStopped } from '../server/src/lifecycle';
import { StartFailure } from '../server/src/start-failure';
import { runExpo } from './expo';
import { startDevServer } from './server/start-dev-server';

const previewPort = process.env.PREVIEW_PORT || '8081';
const previewUrl = `http://localhost:${previewPort}`;

async function requireFreePreviewPort() {
  const probe = await listen(Number(previewPort), 'localhost').catch(() => {
    throw new StartFailure(
      `Port ${previewPort} is in use: stop the program that has it, or set PREVIEW_PORT to another.`,
    );
  });
  await once(probe.close(), 'close');
}

await runUntilStopped(async () => {
  await requireFreePreviewPort();
  const server = await startDevServer({
    environment: { ...process.env, PREVIEW_URL: previewUrl },
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });

  const expo = runExpo(
    'dev',
    ['start', '--web', '--localhost', '--port', previewPort],
    { EXPO_PUBLIC_API_URL: server.url },
    ['ignore', 'inherit', 'inherit'],
  );
  // The API is of no use here without the app, so it stops too.
  const expoEnded = once(expo, 'exit').then(() => process.emit('SIGTERM', 'SIGTERM'));

  console.log(`\nZestover is at ${previewUrl} and its API at ${server.url}.`);
  console.log(`Sign in with any address, or as ${server.logins.join(' or ')}. Codes show here.\n`);
  return {
    async stop() {
      expo.kill();
      await Promise.all([expoEnded, server.stop()]);
    },
  };
});
