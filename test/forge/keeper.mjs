// Runs Gitea for as long as its input stays open, then deletes its folder. The input closes however
// the parent ends, so even a killed test run leaves nothing behind.
import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';

const { binary, steps, options } = JSON.parse(process.argv[2]);
let gitea;

function finish() {
  rmSync(options.cwd, { recursive: true, force: true, maxRetries: 10 });
  process.exit();
}

function run([step, ...rest]) {
  gitea = spawn(binary, step, { ...options, stdio: ['ignore', 'inherit', 'inherit'] });
  gitea.on('error', (error) => {
    console.error(error.message);
    finish();
  });
  gitea.on('exit', (code) =>
    code === 0 && rest.length > 0 && process.stdin.readable ? run(rest) : finish(),
  );
}

run(steps);
process.stdin.on('end', () => gitea.kill('SIGKILL')).resume();
