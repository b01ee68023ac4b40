import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Item } from '@/domain/item';
import { obstacleTo, type Rights } from '@/domain/itemRights';
import type { Repository } from '@/domain/repository';
import { rightsText } from '@/locales/rights';
import { repositoryQuery } from '@/queries/repository';
import { useMe } from '@/queries/useAccount';

/** Why the user lacks the right to change an item, if saved data shows it. */
export type Refusal = (deed: 'state' | 'triage', item: Item) => string | undefined;

/** Keeps only the repositories that restrict something, so that others redraw no list. */
function restrictedOf(results: { data?: Repository }[]): Record<string, Rights | undefined> {
  const restricted = results.flatMap(({ data }) => (data && (data.archived || !data.canPush) ? data : []));
  return Object.fromEntries(
    restricted.map(({ fullName, archived, canPush, teamTriages }) => [
      fullName,
      { archived, canPush, teamTriages },
    ]),
  );
}

/** Follows what is saved of the rows' repositories, and asks the forge nothing. */
export function useRefusal(rows: Item[]): Refusal {
  const { id } = useMe();
  const queries = useMemo(
    () =>
      [...new Set(rows.map(({ repo }) => repo.toLowerCase()))].map((repo) => ({
        ...repositoryQuery(repo),
        enabled: false,
      })),
    [rows],
  );
  const restricted = useQueries({ queries, combine: restrictedOf });
  return useCallback(
    (deed, item) => {
      const obstacle = obstacleTo(deed, item, restricted[item.repo], id);
      return obstacle && rightsText(obstacle === 'archived' ? 'archived' : 'notWriter');
    },
    [id, restricted],
  );
}
