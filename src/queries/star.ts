import { useMutation } from '@tanstack/react-query';

import { fetchIsStarred, setStarred } from '@/api/repositories';
import { isFailure } from '@/domain/failure';
import type { Repository } from '@/domain/repository';

import { queryClient } from './client';
import { callOptions } from './prefetch';
import { refreshRepositoryLists, repositoryQuery, updateRepository } from './repository';
import { useForgeQuery } from './useForgeQuery';

const starKey = (repo: string) => ['starred', repo.toLowerCase()];

/** The forge's reply has no count, so the count moves with the star. */
function show(repo: string, starred: boolean): void {
  if (queryClient.getQueryData(starKey(repo)) === starred) return;
  queryClient.setQueryData(starKey(repo), starred);
  const stars = queryClient.getQueryData<Repository>(repositoryQuery(repo).queryKey)?.stars ?? 0;
  updateRepository(repo, { stars: Math.max(stars + (starred ? 1 : -1), 0) });
}

export function useStar(repo: string, onFailure: (error: unknown) => void) {
  const queryKey = starKey(repo);
  const reads = [{ queryKey }, { queryKey: repositoryQuery(repo).queryKey }];
  const { data, error } = useForgeQuery({
    queryKey,
    queryFn: (context) => fetchIsStarred(repo, callOptions(context)),
  });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Quick taps reach the forge in order.
    scope: { id: queryKey.join() },
    mutationFn: (starred: boolean) => setStarred(repo, starred),
    async onMutate(starred) {
      await Promise.all(reads.map((read) => queryClient.cancelQueries(read)));
      show(repo, starred);
    },
    onError(failure, starred) {
      show(repo, !starred);
      onFailure(failure);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      for (const read of reads) void queryClient.invalidateQueries(read);
      void refreshRepositoryLists();
    },
  });

  return {
    /** Undefined until it is known. */
    starred: data,
    /** A server's administrator can switch stars off. */
    offered: !isFailure(error, 'forbidden'),
    toggle: () => mutate(!queryClient.getQueryData(queryKey)),
  };
}
