import { fetchUser } from '@/api/account';
import { AddressChooser } from '@/api/addressChooser';
import type { Call, CallOptions, Client } from '@/api/call';
import { createClient, createDirectClient } from '@/api/client';
import { setVersionSource } from '@/api/forgejo';
import { setSignedInClient } from '@/api/request';
import { ForgeError, isFailure } from '@/domain/failure';
import { accessAfterRefusal } from '@/domain/scopes';
import type { Address, AddressTrust, Secrets } from '@/domain/server';
import { linkStore } from '@/stores/link';
import { readSecrets } from '@/stores/secrets';
import { currentServer, serverStore, updateServer } from '@/stores/server';

import { usableAddresses } from './addresses';

interface Session {
  chooser: AddressChooser;
  client: Client;
  secrets: Secrets;
}

let session: Promise<Session> | null = null;
let opened: Session | null = null;

function setLink(change: Partial<ReturnType<typeof linkStore.getState>>): void {
  const link = linkStore.getState();
  const next = { ...link, ...change };
  if (next.offline !== link.offline || next.tokenRejected !== link.tokenRejected) linkStore.setState(next);
}

/** Asks an address whose account the token opens there. Another forge rejects the token outright. */
export async function trustOf(address: Address, token: string): Promise<AddressTrust> {
  try {
    const user = await fetchUser({ client: createDirectClient(address, token) });
    // Only the id, as the user may have been renamed since.
    return user.id === currentServer().user.id ? 'verified' : 'mismatch';
  } catch (error) {
    return isFailure(error, 'unauthorized') ? 'mismatch' : 'unverified';
  }
}

function createSession(secrets: Secrets): Session {
  const isCurrent = () => opened?.chooser === chooser;
  const chooser: AddressChooser = new AddressChooser({
    addresses: () => (isCurrent() ? usableAddresses(currentServer(), secrets.headers) : []),
    async admit(address) {
      if (!isCurrent()) return false;
      if (currentServer().trust[address.endpoint] === 'verified') return true;
      const found = await trustOf(address, secrets.token);
      if (isCurrent()) updateServer(({ trust }) => ({ trust: { ...trust, [address.endpoint]: found } }));
      return found === 'verified';
    },
    onChosen(address) {
      if (!isCurrent()) return;
      if (address && address.endpoint !== currentServer().activeEndpoint) {
        updateServer(() => ({ activeEndpoint: address.endpoint }));
      }
      setLink({ offline: !address });
    },
  });
  return { chooser, secrets, client: createClient(chooser, secrets.token) };
}

export function openSession(): Promise<Session> {
  if (session) return session;
  const opening: Promise<Session> = Promise.resolve().then(async () => {
    try {
      const secrets = await readSecrets(currentServer().id);
      if (session !== opening) return openSession();
      if (!secrets) {
        setLink({ tokenRejected: true });
        throw new ForgeError('unauthorized');
      }
      return (opened = createSession(secrets));
    } catch (error) {
      // A locked key store is tried again by the next call.
      if (session === opening) session = null;
      throw error;
    }
  });
  return (session = opening);
}

/** Makes the next call read the token and the addresses afresh. */
export function closeSession(): void {
  session = opened = null;
}

/** Until an address answers a probe again, none gets the token. */
export const forgetNetwork = () => opened?.chooser.forget();

/** Looks for a working address, the primary first. Resolves to whether one answered. */
export async function reconnect(): Promise<boolean> {
  forgetNetwork();
  return openSession()
    .then(({ chooser }) => chooser.choose())
    .then(Boolean, () => false);
}

/** Behind a sign-in proxy even an avatar needs the address's extra headers. */
export async function isBehindProxy(): Promise<boolean> {
  const secrets = await openSession().then(
    (open) => open.secrets,
    () => null,
  );
  const endpoint = serverStore.getState().server?.activeEndpoint ?? 'primary';
  return Object.keys(secrets?.headers[endpoint] ?? {}).length > 0;
}

export const preferPrimary = async () => opened?.chooser.preferPrimary();

/** Several calls name the user by login, and the forge answers some with "not found" after a rename. */
export async function refreshUser(): Promise<void> {
  const user = await fetchUser().catch(() => null);
  const known = serverStore.getState().server?.user;
  if (!user || user.id !== known?.id) return;
  if (user.login !== known.login || user.avatarPath !== known.avatarPath) updateServer(() => ({ user }));
}

function learnFrom(error: unknown): void {
  if (isFailure(error, 'unauthorized')) setLink({ tokenRejected: true });
  if (isFailure(error, 'scope'))
    updateServer(({ access }) => ({ access: accessAfterRefusal(access, error.detail) }));
}

setVersionSource(() => serverStore.getState().server?.serverVersion ?? '');

setSignedInClient(async <Data>(call: Call, options?: CallOptions) => {
  const { id } = currentServer();
  const used = await openSession();
  const isSameServer = () => serverStore.getState().server?.id === id;
  if (!isSameServer()) throw new ForgeError('cancelled');
  const reply = await used.client<Data>(call, options).catch((error: unknown) => {
    if (used === opened) learnFrom(error);
    throw isSameServer() ? error : new ForgeError('cancelled');
  });
  // One account's data must not reach the next account's cache.
  if (!isSameServer()) throw new ForgeError('cancelled');
  if (used === opened && !options?.root) setLink({ tokenRejected: false });
  return reply;
});
