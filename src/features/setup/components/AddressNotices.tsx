import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components';
import { isPlainHttp } from '@/domain/addressInput';
import { space } from '@/styles';

import { t } from '../strings';
import type { ChosenAddress } from './AddressForm';

export const PlainHttpWarning = () => (
  <Notice tone="warning" title={t('plainHttp')} detail={t('plainHttpDetail')} />
);

function outcomeOf({ answered, version }: ChosenAddress): string {
  if (!answered) return t('keptUnanswered');
  return version ? t('answered', { version }) : t('answeredQuietly');
}

/** What the earlier steps found. */
export function ChosenAddresses({ addresses }: { addresses: ChosenAddress[] }) {
  return (
    <View style={styles.list}>
      {addresses.map((address) => (
        <Notice
          key={address.endpoint}
          tone={address.answered ? 'success' : 'info'}
          title={outcomeOf(address)}
          detail={address.url}
        />
      ))}
      {addresses.some(({ url }) => isPlainHttp(url)) && <PlainHttpWarning />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.gutter } });
