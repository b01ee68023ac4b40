import { router } from 'expo-router';
import { useState } from 'react';

import type { ProbeResult } from '@/api/probe';
import { RowGroup, showFailure, type RowSpec } from '@/components';
import { testAgain } from '@/connection/editServer';
import { ENDPOINTS, urlOf, type Endpoint, type Server } from '@/domain/server';
import { describeCause } from '@/locales/addressCauses';
import { useIsOffline } from '@/queries/useAccount';

import { t } from '../strings';

export function ServerRows({ server }: { server: Server }) {
  const offline = useIsOffline();
  const [results, setResults] = useState<Record<string, ProbeResult | undefined>>({});
  const [testing, setTesting] = useState(false);

  function test() {
    setResults({});
    setTesting(true);
    testAgain((url, result) => setResults((earlier) => ({ ...earlier, [url]: result })))
      .catch(showFailure)
      .finally(() => setTesting(false));
  }

  function statusOf(endpoint: Endpoint, url: string): string | undefined {
    if (server.trust[endpoint] === 'mismatch') return t('disabled');
    const result = results[url];
    return result && (result.ok ? t('answers') : describeCause(result).detail);
  }

  const addressRows = ENDPOINTS.map((endpoint): RowSpec => {
    const url = urlOf(server, endpoint);
    const inUse = !offline && endpoint === server.activeEndpoint;
    return {
      kind: 'link',
      label: t(endpoint),
      value: url ? (inUse ? t('inUse') : undefined) : t('notSet'),
      detail: url ? [url, statusOf(endpoint, url)].filter(Boolean).join('\n') : undefined,
      onPress: () => router.push(`/address?endpoint=${endpoint}`),
    };
  });

  return (
    <RowGroup
      title={t('server')}
      rows={[
        ...addressRows,
        { kind: 'link', label: t('replaceToken'), onPress: () => router.push('/token') },
        { kind: 'action', label: t('testAgain'), busy: testing, onPress: test },
      ]}
    />
  );
}
