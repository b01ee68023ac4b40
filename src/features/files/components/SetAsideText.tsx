import { setStringAsync } from 'expo-clipboard';
import { RowGroup, showNote } from '@/components';
import { t } from '../strings';

export function SetAsideText({ text, onRestore }: { text: string; onRestore: () => void }) {
  const copy = () => void setStringAsync(text).then((copied) => copied && showNote(t('copied')));
  return (
    <RowGroup
      title={t('setAside')}
      footer={t('setAsideFooter')}
      rows={[
        { kind: 'action', label: t('copy'), onPress: copy },
        { kind: 'action', label: t('restore'), onPress: onRestore },
      ]}
    />
  );
}
