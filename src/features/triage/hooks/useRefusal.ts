import { useCallback } from 'react';

import type { Item } from '@/domain/item';
import { obstacleTo } from '@/domain/itemRights';
import { rightsText } from '@/locales/rights';
import { useSavedRights } from '@/queries/savedRights';
import { useMe } from '@/queries/useAccount';

/** Why the user lacks the right to change an item, if saved data shows it. */
export type Refusal = (deed: 'state' | 'triage', item: Item) => string | undefined;

/** Follows what is saved of the rows' repositories, and asks the forge nothing. */
export function useRefusal(): Refusal {
  const { id } = useMe();
  const { rightsIn } = useSavedRights();
  return useCallback(
    (deed, item) => {
      const obstacle = obstacleTo(deed, item, rightsIn(item.repo), id);
      return obstacle && rightsText(obstacle === 'archived' ? 'archived' : 'notWriter');
    },
    [id, rightsIn],
  );
}
