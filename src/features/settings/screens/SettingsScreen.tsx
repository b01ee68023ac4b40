import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ask, RowGroup, Screen, ScrollBody, showFailure } from '@/components';
import { AccountCard } from '@/components/AccountCard';
import { signOut } from '@/connection/signIn';
import { APPEARANCES } from '@/domain/preferences';
import { useServer } from '@/queries/useAccount';
import { countDrafts } from '@/stores/drafts';
import { preferencesStore } from '@/stores/preferences';

import { ServerRows } from '../components/ServerRows';
import { t } from '../strings';

async function confirmSignOut(): Promise<void> {
  const count = countDrafts();
  const confirmed = await ask({
    title: t('signOutTitle'),
    message: count > 0 ? `${t('signOutMessage')} ${t('signOutDrafts', { count })}` : t('signOutMessage'),
    choices: [{ value: 'signOut', label: t('confirmSignOut'), kind: 'destructive' }],
  });
  if (confirmed) await signOut().catch(showFailure);
}

/** `children` are the groups of other features. */
export function SettingsScreen({ children }: { children?: ReactNode }) {
  const server = useServer();
  const chosen = useStore(preferencesStore, ({ appearance }) => appearance);
  if (!server) return null;

  return (
    <Screen title={t('title')} root>
      <ScrollBody>
        <AccountCard account={server} />
        <ServerRows server={server} />
        {children}
        <RowGroup
          title={t('appearance')}
          rows={APPEARANCES.map((appearance) => ({
            kind: 'choice',
            label: t(appearance),
            chosen: appearance === chosen,
            onPress: () => preferencesStore.setState({ appearance }),
          }))}
        />
        <RowGroup
          rows={[
            { kind: 'link', label: t('about'), onPress: () => router.push('/about') },
            { kind: 'destructive', label: t('signOut'), onPress: () => void confirmSignOut() },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
