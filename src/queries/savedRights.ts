import { create } from 'zustand';

import type { Rights } from '@/domain/itemRights';
import type { Repository } from '@/domain/repository';
import { onAccountEnd } from '@/stores/accountEnd';

import { queryClient, savedQueries } from './client';
import { repositoryQuery } from './repository';

/** By lower-case name, for each repository that a row has asked about. */
const known = new Map<string, Rights | undefined>();
onAccountEnd(() => known.clear());

/** Nothing for a repository that restricts nothing, so that its arrival redraws no list. */
function readRestriction(repo: string): Rights | undefined {
  const saved = savedQueries.read<Repository>(repositoryQuery(repo).queryKey);
  if (!saved || (saved.canPush && !saved.archived)) return undefined;
  return { archived: saved.archived, canPush: saved.canPush, teamTriages: saved.teamTriages };
}

const newLookup = () => ({
  rightsIn(repo: string) {
    const name = repo.toLowerCase();
    if (!known.has(name)) known.set(name, readRestriction(name));
    return known.get(name);
  },
});

/** What saved data says of the user's rights. One watcher serves every row, as a query for each is slow. */
export const useSavedRights = create(newLookup);

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const [group, name] = query.queryKey as [string, string];
  if (type !== 'updated' || group !== 'repository' || !known.has(name)) return;
  const rights = readRestriction(name);
  if (JSON.stringify(rights) === JSON.stringify(known.get(name))) return;
  known.set(name, rights);
  useSavedRights.setState(newLookup());
});
