import type { ItemKind } from '@/domain/item';
import { InboxScreen } from '@/features/inbox';
import { ItemListScreen } from '@/features/triage';
import type { TrailStop } from '@/stores/trail';

import { ItemPane } from './ItemPane';

const renderDetail = (item: TrailStop, onStep: (item: TrailStop) => void) => (
  <ItemPane embedded repo={item.repo} number={item.number} kind={item.kind} onStep={onStep} />
);

/** A tab's list, with the chosen item beside it on a wide window. */
export function ItemListRoute({ kind }: { kind: ItemKind }) {
  return <ItemListScreen kind={kind} renderDetail={renderDetail} />;
}

export function InboxRoute() {
  return <InboxScreen renderDetail={renderDetail} />;
}
