import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button, FormBody, goBack, Notice, Screen } from '@/components';
import { checkToken, type CheckedToken } from '@/connection/signIn';
import type { Endpoint } from '@/domain/server';
import { signInWithBaseline } from '@/poll/baseline';
import { describeMismatch } from '@/locales/account';

import { AddressForm, type ChosenAddress } from '../components/AddressForm';
import { ChosenAddresses } from '../components/AddressNotices';
import type { AddressValues } from '../components/HeaderFields';
import { TokenForm } from '../components/TokenForm';
import { t } from '../strings';

const steps = ['primary', 'fallback', 'token'] as const;

export function SetupScreen() {
  // One answer per finished step; null is a skipped fallback.
  const [answers, setAnswers] = useState<(ChosenAddress | null)[]>([]);
  const [typed] = useState(() => new Map<Endpoint, AddressValues>());
  const [checked, setChecked] = useState<CheckedToken | null>(null);
  const step = steps[answers.length] ?? 'token';
  const addresses = answers.filter((answer) => answer !== null);
  const answering = addresses.filter(({ answered }) => answered);
  const answer = (address: ChosenAddress | null) => setAnswers([...answers, address]);

  function stepBack() {
    setChecked(null);
    if (answers.length === 0) goBack();
    else setAnswers(answers.slice(0, -1));
  }

  const onHardwareBack = useEffectEvent(() => (stepBack(), true));
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onHardwareBack());
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      title={t(`${step}Title`)}
      subtitle={t('step', { step: answers.length + 1 })}
      onLeave={stepBack}
      hideBars
    >
      <FormBody key={step}>
        {addresses.length > 0 && <ChosenAddresses addresses={addresses} />}
        {addresses
          .filter(({ endpoint }) => checked?.trust[endpoint] === 'mismatch')
          .map(({ url }) => (
            <Notice key={url} tone="error" {...describeMismatch(url)} />
          ))}
        {step === 'token' ? (
          <TokenForm
            forgeUrl={answering[0]?.url ?? ''}
            check={(token) => checkToken(answering, token)}
            onChecked={setChecked}
            save={(accepted) => signInWithBaseline(addresses, accepted)}
          />
        ) : (
          <AddressForm
            endpoint={step}
            initial={typed.get(step)}
            otherUrl={addresses[0]?.url}
            mayKeep={step === 'primary' || answering.length > 0}
            submitLabel={t('continue')}
            onChange={(values) => typed.set(step, values)}
            onChosen={answer}
          >
            {step === 'fallback' && (
              <Button
                kind="secondary"
                label={t('skip')}
                blockedBy={answering.length === 0 ? t('needsOneAddress') : null}
                onPress={() => answer(null)}
              />
            )}
          </AddressForm>
        )}
      </FormBody>
    </Screen>
  );
}
