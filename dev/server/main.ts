import { runUntilStopped } from '../../server/src/lifecycle';
import { startDevServer } from './start-dev-server';

await runUntilStopped(async () => {
  const server = await startDevServer({
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  console.log(`The Zestover API is at ${server.url}. Test logins: ${server.logins.join(', ')}`);
  return server;
});
