import { Notice } from '@/components';
import { shortSha, type Revision } from '@/domain/pull';
import { t } from '../strings';

export function MovedNotice({ revision, onShow }: { revision: Revision; onShow: () => void }) {
  return (
    <Notice
      tone="warning"
      title={t('newCommits')}
      detail={t('newCommitsDetail', { commit: shortSha(revision.head) })}
      action={{ label: t('showNewest'), onPress: onShow }}
    />
  );
}
