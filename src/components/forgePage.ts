import ExternalLink from 'lucide-react-native/icons/external-link';
import { browserText } from '@/locales/browser';
import { openOnForge } from '@/queries/useAddress';

/** "Open in browser" for one of the forge's pages, as a header action or a button. */
export const openInBrowserAction = (path: string) => ({
  icon: ExternalLink,
  label: browserText('open'),
  onPress: () => openOnForge(path),
});
