import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';

import { Avatar, Notice, Pill, Text, XStack } from '@/components';
import { configuredAddresses } from '@/connection/addresses';
import { accountText, describeMismatch } from '@/locales/account';
import { useIsOffline, useServer } from '@/queries/useAccount';

import { t } from '../strings';

/** Who is signed in, and through which address. */
export function AddressBanner() {
  const server = useServer();
  const offline = useIsOffline();
  if (!server) return null;
  const { user, activeEndpoint, trust } = server;
  const disabled = configuredAddresses(server).filter(({ endpoint }) => trust[endpoint] === 'mismatch');

  return (
    <>
      <XStack flexWrap="wrap" items="center" justify="space-between" gap="sm" px={9} paddingBottom="sm">
        <XStack flexShrink={1} items="center" gap="sm">
          <Avatar person={user} size={28} />
          <Text variant="title" numberOfLines={1}>
            {user.login}
          </Text>
        </XStack>
        {!offline && (
          <XStack>
            <Pill
              text={accountText(activeEndpoint)}
              hue="accent"
              icon={activeEndpoint === 'primary' ? House : Globe}
            />
          </XStack>
        )}
      </XStack>
      {disabled.map(({ endpoint, url }) => (
        <Notice
          key={endpoint}
          tone="error"
          {...describeMismatch(url)}
          action={{ label: t('editAddress'), onPress: () => router.push(`/address?endpoint=${endpoint}`) }}
        />
      ))}
    </>
  );
}
