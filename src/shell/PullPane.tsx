import type { Item } from '@/domain/item';
import { usePullParts } from '@/features/review';
import { ItemScreen, type ItemScreenProps } from '@/features/thread';

interface Props extends Omit<ItemScreenProps, 'extras'> {
  item: Item | undefined;
}

/** A pull request: the item screen with its diff, reviews and merge. */
export function PullPane({ item, ...screen }: Props) {
  const { extras, overlay } = usePullParts(screen.repo, screen.number, item);
  return (
    <>
      <ItemScreen {...screen} extras={extras} />
      {overlay}
    </>
  );
}
