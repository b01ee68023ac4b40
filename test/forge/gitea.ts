import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, copyFileSync, linkSync, mkdtempSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Forge, type ForgeOptions, password, siteAdmin } from './forge';
import { close, listen } from './loopback';
import { findGitea, howToGetGitea } from './programs';

type Ini = Record<string, Record<string, string | number | boolean>>;

interface GiteaOptions extends ForgeOptions {
  /** Any further app.ini values, by section: `{ repository: { DISABLE_STARS: true } }`. */
  ini?: Ini;
}

const nobody = 65534;

function appIni(port: number, options: GiteaOptions) {
  const defaults: Ini = {
    server: {
      HTTP_ADDR: '127.0.0.1',
      HTTP_PORT: port,
      ROOT_URL: options.rootUrl ?? `http://127.0.0.1:${port}/`,
      LOCAL_ROOT_URL: `http://127.0.0.1:${port}/`,
      OFFLINE_MODE: true,
      DISABLE_SSH: true,
    },
    database: { DB_TYPE: 'sqlite3', SQLITE_JOURNAL_MODE: 'WAL', SQLITE_TIMEOUT: 20_000 },
    security: { INSTALL_LOCK: true, PASSWORD_HASH_ALGO: 'pbkdf2$1$16' },
    service: { REQUIRE_SIGNIN_VIEW: options.requireSignIn ?? false, DISABLE_REGISTRATION: true },
    api: { MAX_RESPONSE_ITEMS: options.pageCap ?? 50 },
    cors: { ENABLED: true },
    picture: { DISABLE_GRAVATAR: true, ENABLE_FEDERATED_AVATAR: false },
    // The default queue polls its disk with a back-off of up to 2 s; a channel hands over at once.
    queue: { TYPE: 'channel', BATCH_LENGTH: 1 },
    actions: { ENABLED: false },
    log: { LEVEL: 'Error' },
    'cron.update_checker': { ENABLED: false },
  };
  return Object.keys({ ...defaults, ...options.ini })
    .flatMap((section) => [
      `[${section}]`,
      ...Object.entries({ ...defaults[section], ...options.ini?.[section] }).map((pair) => pair.join(' = ')),
    ])
    .join('\n');
}

/** Gitea refuses root, and `nobody` may be unable to reach the checkout, so the program moves too. */
function handToNobody(binary: string, folder: string) {
  const reachable = join(folder, 'gitea');
  try {
    linkSync(binary, reachable);
  } catch {
    copyFileSync(binary, reachable);
  }
  for (const path of [folder, join(folder, 'app.ini')]) chownSync(path, nobody, nobody);
  return reachable;
}

async function freePort() {
  const server = createServer();
  const port = await listen(server);
  await close(server);
  return port;
}

/** Starts an empty Gitea on loopback. It ends, and its data goes, with `stop` or with this process. */
export async function startGitea(options: GiteaOptions = {}): Promise<Forge> {
  const installed = findGitea();
  if (!installed) throw new Error(`Gitea was not found. ${howToGetGitea}`);

  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'practice-gitea-'));
  const config = join(folder, 'app.ini');
  writeFileSync(config, appIni(port, options));

  const isRoot = process.getuid?.() === 0;
  const account = ['--username', siteAdmin, '--password', password, '--email', `${siteAdmin}@example.test`];
  const plan = {
    binary: isRoot ? handToNobody(installed, folder) : installed,
    steps: [
      ['migrate'],
      ['admin', 'user', 'create', '--admin', '--must-change-password=false', ...account],
      ['web'],
    ].map((step) => ['--config', config, ...step]),
    options: {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        HOME: folder,
        USER: isRoot ? 'nobody' : process.env.USER,
        GITEA_WORK_DIR: folder,
      },
      ...(isRoot && { uid: nobody, gid: nobody }),
    },
  };
  const keeper = spawn(process.execPath, [join(__dirname, 'keeper.mjs'), JSON.stringify(plan)], {
    detached: true,
  });
  const ended = once(keeper, 'exit');
  let log = '';
  for (const output of [keeper.stdout, keeper.stderr]) {
    output.on('data', (text) => (log = (log + text).slice(-4000)));
  }

  const url = `http://127.0.0.1:${port}`;
  const stop = async () => {
    keeper.stdin.end();
    await ended;
  };
  for (let attempt = 0; attempt < 1200 && keeper.exitCode === null; attempt++) {
    const health = await fetch(`${url}/api/healthz`).catch(() => undefined);
    if (health?.ok) return { url, stop };
    await sleep(100);
  }
  await stop();
  throw new Error(`Gitea did not start:\n${log}`);
}
