import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a shell command with its output shown, and tells whether it succeeded. */
export async function run(command: string) {
  const [code] = await once(spawn(command, { shell: true, stdio: ['ignore', 'inherit', 'inherit'] }), 'exit');
  return code === 0;
}
