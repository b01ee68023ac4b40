import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, type Control } from 'react-hook-form';

import { Button, Field, Text, YStack } from '@/components';
import {
  headerNameProblem,
  headerValueProblem,
  MAX_SECRET_LENGTH,
  type HeaderEntry,
  type HeaderProblem,
} from '@/domain/secretInput';

import { t } from '../strings';

export interface AddressValues {
  address: string;
  headers: HeaderEntry[];
}

const blank = { name: '', value: '' };
const verdict = (problem: HeaderProblem | null) =>
  !problem || t(`header.${problem}`, { limit: MAX_SECRET_LENGTH });

export function HeaderFields({ control }: { control: Control<AddressValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <YStack key={id} gap="sm">
          <Field
            control={control}
            name={`headers.${index}.name`}
            label={t('headerName')}
            verbatim
            rules={{
              validate: (_, { headers }) => verdict(headerNameProblem(headers[index] ?? blank, headers)),
            }}
          />
          <Field
            control={control}
            name={`headers.${index}.value`}
            label={t('headerValue')}
            secret
            rules={{ validate: (_, { headers }) => verdict(headerValueProblem(headers[index] ?? blank)) }}
          />
          <Button kind="plain" label={t('removeHeader')} onPress={() => remove(index)} />
        </YStack>
      ))}
      <YStack>
        <Button kind="plain" icon={Plus} label={t('addHeader')} onPress={() => append(blank)} />
        <Text variant="caption" ink="muted" centered>
          {t('headersHint')}
        </Text>
      </YStack>
    </>
  );
}
