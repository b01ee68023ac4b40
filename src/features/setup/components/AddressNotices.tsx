import { Notice, YStack } from '@/components';
import { isPlainHttp } from '@/domain/addressInput';

import { t } from '../strings';
import type { ChosenAddress } from './AddressForm';

export const PlainHttpWarning = () => (
  <Notice tone="warning" title={t('plainHttp')} detail={t('plainHttpDetail')} />
);

const urlsOf = (addresses: ChosenAddress[]) => addresses.map(({ url }) => url).join('\n');

/** What the earlier steps found. */
export function ChosenAddresses({ addresses }: { addresses: ChosenAddress[] }) {
  const answering = addresses.filter(({ answered }) => answered);
  const kept = addresses.filter(({ answered }) => !answered);
  const version = answering[0]?.version;
  return (
    <YStack gap="gutter">
      {answering.length > 0 && (
        <Notice
          tone="success"
          title={version ? t('answered', { version }) : t('answeredQuietly')}
          detail={urlsOf(answering)}
        />
      )}
      {kept.length > 0 && <Notice title={t('keptUnanswered')} detail={urlsOf(kept)} />}
      {addresses.some(({ url }) => isPlainHttp(url)) && <PlainHttpWarning />}
    </YStack>
  );
}
