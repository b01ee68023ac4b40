import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, Field, Notice, Text, YStack } from '@/components';
import { findForge, type Finding } from '@/connection/findForge';
import { isPlainHttp, MAX_ADDRESS_LENGTH, parseAddress } from '@/domain/addressInput';
import { toExtraHeaders } from '@/domain/secretInput';
import type { Address, Endpoint } from '@/domain/server';
import { describeCause } from '@/locales/addressCauses';

import { t } from '../strings';
import { PlainHttpWarning } from './AddressNotices';
import { HeaderFields, type AddressValues } from './HeaderFields';

export interface ChosenAddress extends Address {
  answered: boolean;
  version: string | null;
}

interface Props {
  endpoint: Endpoint;
  initial?: AddressValues;
  otherUrl?: string | null;
  /** Whether an address that does not answer may be kept. */
  mayKeep: boolean;
  /** No other step warns of plain http, so the form stops at one that was typed without its scheme. */
  editing?: boolean;
  submitLabel: string;
  onChosen: (address: ChosenAddress) => unknown;
  onChange?: (values: AddressValues) => void;
  children?: ReactNode;
}

export function AddressForm(props: Props) {
  const { endpoint, otherUrl, onChosen, onChange } = props;
  const form = useForm<AddressValues>({ defaultValues: props.initial ?? { address: '', headers: [] } });
  const { control, subscribe } = form;
  const typed = useWatch({ control, name: 'address' });
  const [failure, setFailure] = useState<Extract<Finding, { ok: false }> | null>(null);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange?.(structuredClone(values)),
      }),
    [subscribe, onChange],
  );

  const choose = (url: string, answered: boolean, version: string | null = null) =>
    onChosen({ endpoint, url, answered, version, headers: toExtraHeaders(form.getValues('headers')) });

  async function test({ address, headers }: AddressValues) {
    setFailure(null);
    const parsed = parseAddress(address);
    if (typeof parsed === 'string') {
      return form.setError('address', { message: t(`address.${parsed}`, { limit: MAX_ADDRESS_LENGTH }) });
    }
    const finding = await findForge(parsed, toExtraHeaders(headers));
    if (form.getValues('address') !== address) return;
    if (finding.url === otherUrl) return form.setError('address', { message: t('address.same') });
    if (!finding.ok) return setFailure(finding);
    if (props.editing && isPlainHttp(finding.url) && !isPlainHttp(address)) {
      return form.setValue('address', finding.url);
    }
    await choose(finding.url, true, finding.version);
  }

  const submit = () => void form.handleSubmit(test)();
  const cause = failure && describeCause(failure);
  const warnedAbove = !props.editing && isPlainHttp(otherUrl ?? '');
  const redirect = failure?.location;

  return (
    <>
      <Field
        control={control}
        name="address"
        label={t(`${endpoint}Label`)}
        hint={t(`${endpoint}Hint`)}
        placeholder={t(`${endpoint}Example`)}
        verbatim
        inputMode="url"
        returnKeyType="go"
        onChangeText={() => setFailure(null)}
        onSubmitEditing={submit}
      />
      {isPlainHttp(typed) && !warnedAbove && <PlainHttpWarning />}
      {cause && <Notice tone="error" title={cause.headline} detail={cause.detail} />}
      <Button label={props.submitLabel} busy={form.formState.isSubmitting} onPress={submit} />
      {redirect && (
        <Button
          kind="secondary"
          label={t('useRedirect')}
          onPress={() => {
            form.setValue('address', redirect);
            submit();
          }}
        />
      )}
      {failure && props.mayKeep && (
        <YStack gap="sm">
          <Button
            kind="secondary"
            label={t('keep')}
            onPress={() => void form.handleSubmit(() => choose(failure.url, false))()}
          />
          <Text variant="caption" ink="muted" centered>
            {t('keepHint')}
          </Text>
        </YStack>
      )}
      {props.children}
      <HeaderFields control={control} />
    </>
  );
}
