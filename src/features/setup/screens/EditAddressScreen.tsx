import { useEffect, useState } from 'react';

import {
  Button,
  ErrorState,
  FormBody,
  goBack,
  LoadingState,
  Notice,
  Screen,
  showFailure,
} from '@/components';
import { removeFallback, saveAddress, savedHeadersOf, type EditOutcome } from '@/connection/editServer';
import { urlOf, type Endpoint, type ExtraHeaders } from '@/domain/server';
import { accountText } from '@/locales/account';
import { useServer } from '@/queries/useAccount';

import { AddressForm, type ChosenAddress } from '../components/AddressForm';
import { t } from '../strings';

export function EditAddressScreen({ endpoint }: { endpoint: Endpoint }) {
  const server = useServer();
  // Held here and not in the query cache, because they are secrets.
  const [saved, setSaved] = useState<{ headers?: ExtraHeaders; error?: unknown }>({});
  const [refusal, setRefusal] = useState<EditOutcome | null>(null);

  useEffect(() => {
    savedHeadersOf(endpoint).then(
      (headers) => setSaved({ headers }),
      (error: unknown) => setSaved({ error }),
    );
  }, [endpoint]);

  async function save({ url, headers, answered }: ChosenAddress) {
    const outcome = await saveAddress({ endpoint, url, headers }, answered);
    if (outcome === 'saved') goBack();
    else setRefusal(outcome);
  }

  if (!server) return null;
  const url = urlOf(server, endpoint);
  const otherUrl = urlOf(server, endpoint === 'primary' ? 'fallback' : 'primary');

  return (
    <Screen title={t(`${endpoint}Label`)} hideBars>
      {saved.error ? <ErrorState error={saved.error} /> : !saved.headers && <LoadingState />}
      {saved.headers && (
        <FormBody>
          {refusal === 'mismatch' && (
            <Notice tone="error" title={accountText('mismatch')} detail={t('mismatchNotSaved')} />
          )}
          {refusal === 'otherSilent' && (
            <Notice tone="error" title={t('otherSilent')} detail={t('otherSilentDetail')} />
          )}
          <AddressForm
            endpoint={endpoint}
            initial={{
              address: url ?? '',
              headers: Object.entries(saved.headers).map(([name, value]) => ({ name, value })),
            }}
            otherUrl={otherUrl}
            mayKeep={otherUrl !== null}
            editing
            submitLabel={t('save')}
            onChosen={(chosen) => save(chosen).catch(showFailure)}
          >
            {endpoint === 'fallback' && url && (
              <Button
                kind="secondary"
                label={t('removeFallback')}
                onPress={() => void removeFallback().then(goBack, showFailure)}
              />
            )}
          </AddressForm>
        </FormBody>
      )}
    </Screen>
  );
}
