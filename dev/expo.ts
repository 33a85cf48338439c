import { spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a workspace, with no call to Expo's own servers. */
export function runExpo(
  workspace: 'app' | 'dev',
  args: string[],
  settings: Record<string, string>,
  stdio: StdioOptions,
) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(`../${workspace}`, import.meta.url)),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...settings,
    },
    stdio,
  });
}
