import { queryOptions } from '@tanstack/react-query';

import type { CallOptions } from '@/api/call';
import {
  fetchAssignees,
  fetchIssueTemplates,
  fetchOpenMilestones,
  fetchOrganisationLabels,
  fetchRepositoryLabels,
} from '@/api/itemChoices';
import { splitRepo } from '@/domain/target';

import { callOptions } from './prefetch';

const choicesQuery =
  <Data>(name: string, read: (repo: string, options: CallOptions) => Promise<Data>) =>
  (repo: string) =>
    queryOptions({
      queryKey: [name, repo.toLowerCase()],
      queryFn: (context) => read(repo, callOptions(context)),
    });

export const labelsQuery = choicesQuery('labels', async (repo, options) => {
  const [own, organisation] = await Promise.all([
    fetchRepositoryLabels(repo, options),
    fetchOrganisationLabels(splitRepo(repo)[0], options),
  ]);
  return { own, organisation };
});

export const assigneesQuery = choicesQuery('assignees', fetchAssignees);
export const milestonesQuery = choicesQuery('milestones', fetchOpenMilestones);
export const templatesQuery = choicesQuery('issueTemplates', fetchIssueTemplates);
