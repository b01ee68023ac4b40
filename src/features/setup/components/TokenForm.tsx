import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, Linking } from 'react-native';

import { Button, FailureNotice, Field, Notice, RowGroup } from '@/components';
import { AccountCard } from '@/components/AccountCard';
import type { CheckedToken } from '@/connection/signIn';
import { trimPasted } from '@/domain/addressInput';
import { MAX_SECRET_LENGTH, tokenProblem } from '@/domain/secretInput';

import { t } from '../strings';

interface Props {
  /** The address whose token page is offered. */
  forgeUrl: string;
  check: (token: string) => Promise<CheckedToken>;
  onChecked?: (checked: CheckedToken | null) => void;
  save: (checked: CheckedToken) => Promise<unknown>;
}

function validate(token: string) {
  const problem = tokenProblem(token);
  return !problem || t(`token.${problem}`, { limit: MAX_SECRET_LENGTH });
}

export function TokenForm({ forgeUrl, check, onChecked, save }: Props) {
  const form = useForm({ defaultValues: { token: '' } });
  const [outcome, setOutcome] = useState<{ checked?: CheckedToken; error?: unknown }>({});
  const { checked, error } = outcome;
  const missing = checked?.account.unreadable.map((scope) => `read:${scope}`).join(', ');

  function show(next: typeof outcome) {
    setOutcome(next);
    onChecked?.(next.checked ?? null);
  }

  async function advance({ token }: { token: string }) {
    try {
      if (checked) return await save(checked);
      const accepted = await check(trimPasted(token));
      if (form.getValues('token') !== token) return;
      Keyboard.dismiss();
      show({ checked: accepted });
    } catch (reason) {
      show({ checked, error: reason });
    }
  }

  const submit = () => void form.handleSubmit(advance)();

  return (
    <>
      <Field
        control={form.control}
        name="token"
        label={t('tokenLabel')}
        secret
        returnKeyType="go"
        rules={{ validate }}
        onChangeText={() => show({})}
        onSubmitEditing={submit}
      />
      {checked && <AccountCard account={checked.account} base={checked.via.url} />}
      {missing ? (
        <Notice
          tone="warning"
          title={t('missingScopes', { scopes: missing })}
          detail={t('missingScopesDetail')}
        />
      ) : null}
      {error ? <FailureNotice error={error} /> : null}
      <Button
        label={t(checked ? 'save' : 'checkToken')}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      {!checked && (
        <RowGroup
          title={t('scopesTitle')}
          footer={t('scopesFooter')}
          rows={[
            { kind: 'value', label: t('scopesToWrite'), detail: t('tickReadWrite'), value: '' },
            { kind: 'value', label: t('scopesToRead'), detail: t('tickRead'), value: '' },
            {
              kind: 'action',
              label: t('openTokenPage'),
              onPress: () => void Linking.openURL(`${forgeUrl}/user/settings/applications`),
            },
          ]}
        />
      )}
    </>
  );
}
