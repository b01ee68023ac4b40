import CircleDot from 'lucide-react-native/icons/circle-dot';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { t } from './strings';

/** The tabs in order, by the name of their route group. */
export const tabs = [
  { group: '(dashboard)', label: t('dashboard'), icon: LayoutGrid },
  { group: '(issues)', label: t('issues'), icon: CircleDot },
  { group: '(pulls)', label: t('pulls'), icon: GitPullRequest },
  { group: '(inbox)', label: t('inbox'), icon: Inbox },
  { group: '(settings)', label: t('settings'), icon: Settings },
];
