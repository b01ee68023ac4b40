import type { ItemKind } from '@/domain/item';
import { ItemListScreen } from '@/features/triage';

import { ItemPane } from './ItemPane';

/** A tab's list, with the chosen item beside it on a wide window. */
export function ItemListRoute({ kind }: { kind: ItemKind }) {
  return (
    <ItemListScreen
      kind={kind}
      renderDetail={(item, onStep) => (
        <ItemPane embedded repo={item.repo} number={item.number} kind={item.kind} onStep={onStep} />
      )}
    />
  );
}
