import { ENDPOINTS, urlOf, type Address, type Secrets, type Server } from '@/domain/server';
import { serverStore } from '@/stores/server';

export function configuredAddresses(server: Server, headers?: Secrets['headers']): Address[] {
  return ENDPOINTS.flatMap((endpoint) => {
    const url = urlOf(server, endpoint);
    return url ? [{ endpoint, url, headers: headers?.[endpoint] ?? {} }] : [];
  });
}

export const usableAddresses = (server: Server, headers?: Secrets['headers']) =>
  configuredAddresses(server, headers).filter(({ endpoint }) => server.trust[endpoint] !== 'mismatch');

export const activeBase = (server: Server) => urlOf(server, server.activeEndpoint) ?? server.primaryUrl;

/** A path on the forge, under the address in use. */
export function activeUrl(path: string): string {
  const { server } = serverStore.getState();
  return server ? activeBase(server) + path : path;
}

/** A link for other people, who are more likely to reach the away address. */
export function shareUrl(path: string): string {
  const { server } = serverStore.getState();
  return ((server && usableAddresses(server).at(-1)?.url) ?? '') + path;
}

/** Every base that a link to this forge may start with. */
export function knownBases(): string[] {
  const { server } = serverStore.getState();
  return server ? [...usableAddresses(server).map(({ url }) => url), server.rootUrl].filter(Boolean) : [];
}
