import { router, useLocalSearchParams } from 'expo-router';
import type { ItemKind, ItemRef } from '@/domain/item';
import { splitRepo } from '@/domain/target';
import { ItemScreen, useThreadItem, type ItemScreenProps } from '@/features/thread';
import { UnknownRouteScreen } from './fallbackScreens';
import { PullPane } from './PullPane';

export interface ItemPaneProps extends Omit<ItemScreenProps, 'extras'> {
  /** It sits beside a list, and so has no route of its own for Next and Previous to change. */
  embedded?: boolean;
}

/** The screen and its frame stay, and Back still leads to the list. */
function stepInPlace({ repo: fullName, number }: ItemRef): void {
  const [owner, repo] = splitRepo(fullName);
  router.setParams({ owner, repo, number: String(number) });
}

/** An issue or a pull request, on its own screen or beside a tablet's list. */
export function ItemPane({ embedded, onStep = embedded ? undefined : stepInPlace, ...item }: ItemPaneProps) {
  const known = useThreadItem(item);
  if ((known ?? item).kind === 'pull') return <PullPane {...item} item={known} onStep={onStep} />;
  return <ItemScreen {...item} onStep={onStep} />;
}

/** Either kind's route shows either kind, since a `#12` in a text does not say which it is. */
export function ItemRoute({ kind }: { kind: ItemKind }) {
  const { owner, repo, number } = useLocalSearchParams<{ owner: string; repo: string; number: string }>();
  if (!/^[1-9]\d{0,14}$/.test(number)) return <UnknownRouteScreen />;
  return <ItemPane repo={`${owner}/${repo}`} number={Number(number)} kind={kind} />;
}
