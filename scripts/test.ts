import { availableParallelism } from 'node:os';
import { findChromium, findOrInstallGitea, howToGetChromium, howToGetGitea } from '../test/forge/programs';
import { run } from './run';

async function main() {
  const results: string[] = [];

  async function check(name: string, command: string) {
    console.log(`\n== ${name}`);
    const start = Date.now();
    const passed = await run(command);
    results.push(`${passed ? 'passed ' : 'FAILED '} ${name} (${Math.round((Date.now() - start) / 1000)} s)`);
    if (!passed) process.exitCode = 1;
    return passed;
  }

  function skip(name: string, reason: string) {
    results.push(
      process.env.CI ? `FAILED  ${name} must run under CI. ${reason}` : `SKIPPED ${name}. ${reason}`,
    );
    if (process.env.CI) process.exitCode = 1;
  }

  const gitea = findOrInstallGitea();
  const chromium = findChromium();

  await check('Formatting', 'prettier --check --log-level warn .');
  await check('Linter', 'npm run -s lint');
  await check('Types', 'npm run -s typecheck');
  const workers = Math.min(availableParallelism(), 4);
  const leftOut = gitea ? '' : ' --testPathIgnorePatterns .gitea.test.ts';
  await check('Jest on Node, iOS and Android', `jest --maxWorkers ${workers}${leftOut}`);

  if (!gitea) skip('Jest tests on Gitea and browser tests', `Gitea was not found. ${howToGetGitea}`);
  if (!chromium) skip('Browser tests', `Chromium was not found. ${howToGetChromium}`);
  if (gitea && chromium && (await check('Browser build', 'npm run -s build:web'))) {
    await check('Browser tests', 'playwright test');
  }

  console.log(`\n${results.join('\n')}`);
}

main();
