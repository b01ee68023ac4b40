import { obstacleTo, type ItemDeed } from '@/domain/itemRights';
import { failureText } from '@/locales/failures';
import { rightsText } from '@/locales/rights';
import { useMe, useWriteBlock } from '@/queries/useAccount';
import { t } from '../strings';
import type { LoadedThread } from './useThread';

/** Returns a lookup of why each kind of write is disabled just now, if it is. */
export function useBlockedBy({ item, repository }: Pick<LoadedThread, 'item' | 'repository'>) {
  const me = useMe();
  const writeBlock = useWriteBlock('issue');
  return (deed: ItemDeed): string | undefined => {
    const obstacle = obstacleTo(deed, item, repository, me.id);
    if (obstacle === 'notWriter') return rightsText(obstacle);
    return obstacle ? t(obstacle) : writeBlock;
  };
}

/** Words can be drafted offline, but not where they could never be sent. */
export function useCanType(thread: Pick<LoadedThread, 'item' | 'repository'>): boolean {
  const reason = useBlockedBy(thread)('comment');
  return reason === undefined || reason === failureText('needsConnection');
}
