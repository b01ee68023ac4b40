import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { close, listen } from '../test/forge/loopback';

const dist = join(__dirname, '../dist');

/** Serves the browser build on a free loopback port. */
export async function serveBuild() {
  if (!existsSync(join(dist, 'index.html'))) throw new Error('dist/ is missing: run `npm run build:web`.');
  // Without `ignores: false`, a route such as /repos/alice/notes.js would be taken for a missing file.
  const server = createServer(
    sirv(dist, { single: true, ignores: false, dev: true, etag: true, dotfiles: true }),
  );
  return { url: `http://127.0.0.1:${await listen(server)}`, stop: () => close(server) };
}
