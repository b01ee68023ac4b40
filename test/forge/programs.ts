import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const giteaVersion = '1.25.5';
const giteaPrefix = join(__dirname, '../../.tools/gitea');

export const howToGetGitea = `Install micromamba (https://mamba.readthedocs.io) and run this again, put Gitea ${giteaVersion} on PATH, or set GITEA_BIN.`;
export const howToGetChromium = 'Install Chromium (on Debian: apt install chromium), or set CHROMIUM_BIN.';

const firstExisting = (paths: string[]) => paths.find((path) => existsSync(path));

function onPath(...names: string[]) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return firstExisting(names.flatMap((name) => folders.map((folder) => join(folder, name))));
}

function fromVariable(name: string, path?: string) {
  if (path && !existsSync(path)) throw new Error(`${name} is set to ${path}, which does not exist.`);
  return path || undefined;
}

export function findGitea() {
  const found =
    fromVariable('GITEA_BIN', process.env.GITEA_BIN) ??
    onPath('gitea', 'gitea.exe') ??
    firstExisting([join(giteaPrefix, 'bin/gitea')]);
  return found && realpathSync(found);
}

export function findOrInstallGitea() {
  if (findGitea()) return findGitea();
  const micromamba = onPath('micromamba', 'micromamba.exe');
  if (!micromamba) {
    console.log('Found neither Gitea nor micromamba to install it with.');
    return undefined;
  }
  console.log(`Installing Gitea ${giteaVersion} from conda-forge into .tools/gitea`);
  const channel = ['--override-channels', '-c', 'conda-forge'];
  spawnSync(micromamba, ['create', '-y', '-q', '-p', giteaPrefix, ...channel, `gitea=${giteaVersion}`], {
    stdio: 'inherit',
  });
  return findGitea();
}

export function findChromium() {
  return (
    fromVariable('CHROMIUM_BIN', process.env.CHROMIUM_BIN) ??
    onPath('chromium', 'chromium-browser', 'google-chrome') ??
    firstExisting([
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ])
  );
}
