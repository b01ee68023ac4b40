import { fetchAccount } from '@/api/account';
import { probe, type ProbeResult } from '@/api/probe';
import type { Address, Endpoint, ExtraHeaders } from '@/domain/server';
import { writeSecrets } from '@/stores/secrets';
import { currentServer, updateServer } from '@/stores/server';

import { configuredAddresses, usableAddresses } from './addresses';
import { closeSession, openSession, reconnect, trustOf } from './session';
import { accountFields } from './signIn';

export type EditOutcome = 'saved' | 'mismatch' | 'otherSilent';

export async function savedHeadersOf(endpoint: Endpoint): Promise<ExtraHeaders> {
  return (await openSession()).secrets.headers[endpoint];
}

async function saveHeaders(endpoint: Endpoint, headers: ExtraHeaders): Promise<void> {
  const { secrets } = await openSession();
  await writeSecrets(currentServer().id, {
    ...secrets,
    headers: { ...secrets.headers, [endpoint]: headers },
  });
}

function adoptAddresses(): void {
  closeSession();
  void reconnect();
}

async function otherAnswers(endpoint: Endpoint): Promise<boolean> {
  const { secrets } = await openSession();
  const other = usableAddresses(currentServer(), secrets.headers).find(
    (address) => address.endpoint !== endpoint,
  );
  return other !== undefined && (await probe(other)).ok;
}

/** Changes one address and nothing else. One that did not answer is checked on first contact. */
export async function saveAddress(address: Address, answered: boolean): Promise<EditOutcome> {
  const { endpoint, url } = address;
  const found = answered ? await trustOf(address, (await openSession()).secrets.token) : 'unverified';
  if (found === 'mismatch') return 'mismatch';
  if (found === 'unverified' && !(await otherAnswers(endpoint))) return 'otherSilent';

  await saveHeaders(endpoint, address.headers);
  updateServer(({ trust }) => ({
    [endpoint === 'primary' ? 'primaryUrl' : 'fallbackUrl']: url,
    trust: { ...trust, [endpoint]: found },
  }));
  adoptAddresses();
  return 'saved';
}

export async function removeFallback(): Promise<void> {
  await saveHeaders('fallback', {});
  updateServer(({ trust }) => ({
    fallbackUrl: null,
    activeEndpoint: 'primary',
    trust: { ...trust, fallback: 'unverified' },
  }));
  adoptAddresses();
}

/** Probes each address, gives a disabled one another chance, and reads the account and its scopes anew. */
export async function testAgain(onResult: (url: string, result: ProbeResult) => void): Promise<void> {
  const { secrets } = await openSession();
  const testing = configuredAddresses(currentServer(), secrets.headers).map(async (address) => {
    const result = await probe(address);
    if (result.ok && currentServer().trust[address.endpoint] !== 'verified') {
      const found = await trustOf(address, secrets.token);
      updateServer(({ trust }) => ({ trust: { ...trust, [address.endpoint]: found } }));
    }
    onResult(address.url, result);
  });
  await Promise.all(testing);
  await reconnect();
  const account = await fetchAccount();
  updateServer(() => accountFields(account));
}
