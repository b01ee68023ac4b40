import type { Item, ItemKind } from './item';
import type { Repository } from './repository';

export type ItemDeed = 'comment' | 'state' | 'title' | 'triage';
export type Obstacle = 'archived' | 'locked' | 'notWriter';

export type Rights = Pick<Repository, 'archived' | 'canPush' | 'teamTriages'>;

export const mayTriage = ({ canPush, teamTriages = [] }: Rights, kind: ItemKind) =>
  canPush || teamTriages.includes(kind);

/** What keeps a user from doing something to an item. While the repository is unknown, the forge decides. */
export function obstacleTo(
  deed: ItemDeed,
  item: Item,
  repository: Rights | undefined,
  userId: number,
): Obstacle | undefined {
  if (repository?.archived) return 'archived';
  if (!repository || mayTriage(repository, item.kind)) return undefined;
  if (deed === 'comment') return item.locked ? 'locked' : undefined;
  return deed !== 'triage' && item.author.id === userId ? undefined : 'notWriter';
}
