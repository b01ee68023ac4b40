import { ActivityIndicator } from 'react-native';
import { usePalette, type Ink } from '@/styles';
import { t } from './strings';

export function Spinner({ ink = 'muted', large }: { ink?: Ink; large?: boolean }) {
  return (
    <ActivityIndicator aria-label={t('loading')} color={usePalette()[ink]} size={large ? 'large' : 'small'} />
  );
}
