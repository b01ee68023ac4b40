import { createServer, type IncomingMessage } from 'node:http';
import { siteAdmin } from '../forge/forge';
import { close, listen, readBody } from '../forge/loopback';
import { authorize, visibleRepos } from './access';
import { accountRoutes, addUser } from './areas/accounts';
import { commentRoutes } from './areas/comments';
import { contentRoutes } from './areas/contents';
import { historyRoutes } from './areas/history';
import { issueRoutes } from './areas/issues';
import { labelRoutes } from './areas/labels';
import { notificationRoutes } from './areas/notifications';
import { projectRoutes } from './areas/projects';
import { pullRoutes } from './areas/pulls';
import { repoRoutes } from './areas/repos';
import { reviewRoutes } from './areas/reviews';
import { searchRoutes } from './areas/search';
import { wikiRoutes } from './areas/wiki';
import { type Call, found, refuse, Reply, type Routes, sameName } from './call';
import { createStore, type MemoryForgeOptions, type Store } from './records';
import { apiUrl } from './wire';

const routesFor = (options: MemoryForgeOptions): Routes => ({
  ...accountRoutes,
  ...searchRoutes,
  ...repoRoutes,
  ...commentRoutes,
  ...issueRoutes,
  ...labelRoutes,
  ...pullRoutes,
  ...reviewRoutes,
  ...notificationRoutes,
  ...contentRoutes,
  ...historyRoutes,
  ...wikiRoutes,
  ...(options.projects && projectRoutes),
});

const cors = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, HEAD, POST, PUT, PATCH, DELETE',
  'access-control-allow-headers': 'Authorization, Content-Type',
  'access-control-expose-headers': 'X-Total-Count',
};

function patternOf(route: string) {
  const source = route
    .replace(' R', ' /repos/:owner/:repo')
    .replaceAll('.', '\\.')
    .replace(/\/\*(\w+)/, '(?:/(?<$1>.*))?')
    .replace(/(?<!\?):(\w+)/g, (_, name) => `(?<${name}>${name === 'number' ? '\\d+' : '[^/]+'})`);
  return new RegExp(`^${source}$`);
}

function findRepo(call: Call, url: URL) {
  const { owner, repo: name } = call.params;
  const owned = visibleRepos(call).filter((repo) => sameName(repo.owner.login, owner));
  const current = owned.find((repo) => sameName(repo.settings.name, name));
  if (current) return current;
  const renamed = found(owned.find((repo) => repo.formerNames.includes(name)));
  const rest = url.pathname.replace(/^\/api\/v1\/repos\/[^/]+\/[^/]+/, '');
  throw new Reply(301, undefined, {
    location: new URL(apiUrl(call.store, renamed)).pathname + rest + url.search,
  });
}

function answer(store: Store, table: [RegExp, Routes[string]][], request: IncomingMessage, text: string) {
  const { method = 'GET', headers } = request;
  const url = new URL(request.url!, 'http://127.0.0.1');
  if (method === 'OPTIONS') return new Reply(200);
  if (url.pathname === '/api/healthz') return new Reply(200, { status: 'pass' });

  const path = url.pathname.match(/^\/api\/v1(\/.*)/)?.[1] ?? '';
  const route = table.find(([pattern]) => pattern.test(`${method} ${path}`));
  if (!route) return new Reply(404, Buffer.from('404 page not found\n'), { 'content-type': 'text/plain' });

  const me = authorize(store, method, path, headers.authorization);
  const groups = Object.entries(route[0].exec(`${method} ${path}`)!.groups ?? {});
  const params = Object.fromEntries(
    groups.map(([name, value = '']) => [name, name === 'raw' ? value : decodeURIComponent(value)]),
  );
  const call = { store, me, params, query: url.searchParams, body: JSON.parse(text || '{}') } as Call;
  if (params.repo) call.repo = findRepo(call, url);
  if (params.number) call.issue = found(call.repo.issues[Number(params.number) - 1]);
  if (method !== 'GET' && call.repo?.settings.archived && /\/(issues|pulls|contents|wiki)\b/.test(path)) {
    refuse(423, 'repo is archived');
  }

  const result = route[1](call);
  if (result instanceof Reply) return result;
  return result === undefined ? new Reply(204) : new Reply(method === 'POST' ? 201 : 200, result);
}

/** Starts an empty in-memory forge on loopback. Seed it like a real one. */
export async function startMemoryForge(options: MemoryForgeOptions = {}) {
  const table = Object.entries(routesFor(options)).map(
    ([route, handler]) => [patternOf(route), handler] as [RegExp, Routes[string]],
  );
  const server = createServer(async (request, response) => {
    let reply: Reply;
    try {
      reply = answer(store, table, request, (await readBody(request)).toString());
    } catch (error) {
      reply = error instanceof Reply ? error : new Reply(500, { message: String((error as Error).stack) });
    }
    const date = new Date(store.now()).toUTCString();
    const body = Buffer.isBuffer(reply.body) ? reply.body : JSON.stringify(reply.body);
    response.writeHead(reply.status, { ...cors, date, 'content-type': 'application/json', ...reply.headers });
    response.end(body);
  });
  server.keepAliveTimeout = 120_000;
  const url = `http://127.0.0.1:${await listen(server)}`;
  const store = createStore(options.rootUrl?.replace(/\/$/, '') ?? url, options);
  addUser(store, { username: siteAdmin });

  return {
    url,
    stop: () => close(server),
    /** Moves the forge's clock, which counts whole seconds, so that a test need not wait. */
    advanceClock: (seconds: number) => void (store.clock.aheadMs += seconds * 1000),
  };
}
