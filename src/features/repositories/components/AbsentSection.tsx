import CircleOff from 'lucide-react-native/icons/circle-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { EmptyBody } from '@/components';
import { openLink } from '@/components/frame';
import type { SectionAbsence } from '@/domain/repository';
import { t } from '../strings';

function wordsFor(absence: SectionAbsence) {
  switch (absence.why) {
    case 'empty':
      return { icon: FolderOpen, title: t('empty'), detail: t('emptyDetail') };
    case 'off':
      return { icon: CircleOff, title: t(`off_${absence.section}`), detail: t('offDetail') };
    case 'external':
      return {
        icon: ExternalLink,
        title: t(`external_${absence.section}`),
        detail: absence.url,
        action: { label: t('openExternal'), onPress: () => openLink(absence.url) },
      };
  }
}

export function AbsentSection({ absence, onRefresh }: { absence: SectionAbsence; onRefresh: () => unknown }) {
  return <EmptyBody {...wordsFor(absence)} onRefresh={onRefresh} />;
}
