import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';

import { Avatar, Notice, Pill, Text } from '@/components';
import { configuredAddresses } from '@/connection/addresses';
import { accountText, describeMismatch } from '@/locales/account';
import { useIsOffline, useServer } from '@/queries/useAccount';
import { space } from '@/styles';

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
      <View style={styles.banner}>
        <View style={styles.user}>
          <Avatar person={user} size={28} />
          <Text variant="title" numberOfLines={1}>
            {user.login}
          </Text>
        </View>
        {!offline && (
          <View>
            <Pill
              text={accountText(activeEndpoint)}
              hue="accent"
              icon={activeEndpoint === 'primary' ? House : Globe}
            />
          </View>
        )}
      </View>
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

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: 9,
    paddingBottom: space.sm,
  },
  user: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
