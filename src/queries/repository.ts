import { queryOptions } from '@tanstack/react-query';

import { fetchRepository, searchRepositories, type RepositorySearch } from '@/api/repositories';
import type { Repository } from '@/domain/repository';
import { currentServer } from '@/stores/server';

import { callOptions } from './prefetch';
import { useForgeQuery } from './useForgeQuery';
import type { ListSpec } from './usePagedQuery';

export const repositoryQuery = (repo: string) =>
  queryOptions({
    queryKey: ['repository', repo.toLowerCase()],
    queryFn: (context) => fetchRepository(repo, callOptions(context)),
    staleTime: 60_000,
  });

export const useRepository = (repo: string) => useForgeQuery(repositoryQuery(repo));

export const repositoryList = (among: RepositorySearch['among'], text = ''): ListSpec<Repository> => ({
  queryKey: ['repositories', among, text],
  fetchPage: (page, options) =>
    searchRepositories({ userId: currentServer().user.id, among, text }, page, options),
  keyOf: (repository) => repository.id,
  save: text ? false : undefined,
});
