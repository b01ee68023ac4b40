import { createInterface } from 'node:readline';
import { startGitea } from '../test/forge/gitea';
import { password } from '../test/forge/forge';
import { findOrInstallGitea, howToGetGitea } from '../test/forge/programs';
import { startMemoryForge } from '../test/memory-forge/server';
import { type Relay, startRelay } from '../test/relay/relay';
import { run } from './run';
import { seedSample } from './sample/seedSample';
import { serveBuild } from './serveBuild';

function switchOnEnter(home: Relay) {
  let isOn = true;
  createInterface({ input: process.stdin }).on('line', async () => {
    isOn = !isOn;
    await (isOn ? home.heal() : home.refuse());
    console.log(`The server address is ${isOn ? 'on' : 'off'}.`);
  });
}

async function main() {
  const hasGitea = Boolean(findOrInstallGitea());
  console.log('Starting a practice forge and building the app');
  const forge = await (hasGitea ? startGitea() : startMemoryForge());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => forge.stop().then(() => process.exit()));
  }

  const [alice, isBuilt] = await Promise.all([seedSample(forge), run('npm run -s build:web')]);
  if (!isBuilt) process.exit(1);
  const [app, home, away] = await Promise.all([serveBuild(), startRelay(forge.url), startRelay(forge.url)]);

  const about = hasGitea
    ? `The practice forge is a real Gitea. Its own pages take the login ${alice.login} and the password ${password}.`
    : `The practice forge is the in-memory one, because Gitea was not found.\n${howToGetGitea}`;
  console.log(`
${about}

  Open              ${app.url}

  Server address    ${home.url}
  Fallback address  ${away.url}
  Access token      ${alice.token}

Enter switches the server address off and on, as if you left home and came back.
Ctrl-C stops everything and deletes the practice data.`);
  switchOnEnter(home);
}

main();
