import type { Item } from './item';
import type { Repository } from './repository';

export type ItemDeed = 'comment' | 'state' | 'title' | 'triage';
export type Obstacle = 'archived' | 'locked' | 'notWriter';

/** What keeps a user from doing something to an item. While the repository is unknown, the forge decides. */
export function obstacleTo(
  deed: ItemDeed,
  item: Item,
  repository: Pick<Repository, 'archived' | 'canPush'> | undefined,
  userId: number,
): Obstacle | undefined {
  if (repository?.archived) return 'archived';
  if (!repository || repository.canPush) return undefined;
  if (deed === 'comment') return item.locked ? 'locked' : undefined;
  return deed !== 'triage' && item.author.id === userId ? undefined : 'notWriter';
}
