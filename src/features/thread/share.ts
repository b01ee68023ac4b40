import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { showFailure, showNote } from '@/components';
import { shareUrl } from '@/connection/addresses';
import { t } from './strings';

export const copyText = (text: string, note: string) =>
  void setStringAsync(text).then(() => showNote(note), showFailure);

/** Opens the system's share sheet. Many browsers have none, so there the link is copied. */
export function shareLink(path: string): void {
  const url = shareUrl(path);
  if (Platform.OS === 'web') copyText(url, t('linkCopied'));
  // Android shares only a message, and iOS would send both.
  else Share.share(Platform.OS === 'ios' ? { url } : { message: url }).catch(showFailure);
}
