import Plus from 'lucide-react-native/icons/plus';

import { IconButton, useOpenItem } from '@/components';
import type { ItemKind } from '@/domain/item';
import { rightsText } from '@/locales/rights';
import { useRepository } from '@/queries/repository';
import { useWriteBlock } from '@/queries/useAccount';

import { ItemList } from '../components/ItemList';
import { openNewIssue } from '../routes';
import { t } from '../strings';

/** One repository's issues or pull requests, for a screen that has the header. */
export function RepositoryItemList({ repo, kind }: { repo: string; kind: ItemKind }) {
  const archived = useRepository(repo).data?.archived;
  const openItem = useOpenItem();
  const blockedBy = useWriteBlock('issue') ?? (archived ? rightsText('archived') : undefined);
  return (
    <ItemList
      key={kind}
      kind={kind}
      repo={repo}
      onOpen={openItem}
      action={
        kind === 'issue' && (
          <IconButton
            icon={Plus}
            label={t('newIssue')}
            blockedBy={blockedBy}
            onPress={() => openNewIssue(repo)}
          />
        )
      }
    />
  );
}
