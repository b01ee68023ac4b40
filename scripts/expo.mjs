// Runs Expo's command line with no telemetry and no calls to its servers, on any shell.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const args = process.argv.slice(2);
// React Native ships its bytecode compiler for x64 Linux only.
if (args[0] === 'export' && process.platform === 'linux' && process.arch !== 'x64')
  args.push('--no-bytecode');

const { status } = spawnSync(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
process.exit(status ?? 1);
