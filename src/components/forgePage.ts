import ExternalLink from 'lucide-react-native/icons/external-link';
import { openOnForge } from '@/queries/useAddress';
import { t } from './strings';

/** "Open in browser" for one of the forge's pages, as a header action or a button. */
export const openInBrowserAction = (path: string) => ({
  icon: ExternalLink,
  label: t('openInBrowser'),
  onPress: () => openOnForge(path),
});
