import type { IssueTemplate } from '@/domain/issueDraft';
import type { Label, Milestone } from '@/domain/item';
import { readAllPages } from '@/domain/paging';
import type { Person } from '@/domain/person';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toLabel, toMilestone, toPage, toPerson, toRows } from './mappers';

const toUsableLabel = (label: forge.Label) => (label.is_archived ? null : toLabel(label));

export const fetchRepositoryLabels = (repo: string, options?: CallOptions): Promise<Label[]> =>
  readAllPages(async (page) =>
    toPage(await forge.issueListLabels(...splitRepo(repo), page, options), toUsableLabel),
  );

/** None for an owner who is a person (404), or with a token that cannot read organisations (403). */
export const fetchOrganisationLabels = (owner: string, options?: CallOptions): Promise<Label[]> =>
  readAllPages(async (page) => {
    const reply = await forge.orgListLabels(owner, page, { ...options, expect: [403, 404] });
    return toPage(reply.status === 200 ? reply : { data: [], total: 0 }, toUsableLabel);
  });

export async function fetchAssignees(repo: string, options?: CallOptions): Promise<Person[]> {
  return toRows((await forge.repoGetAssignees(...splitRepo(repo), options)).data, toPerson);
}

export const fetchOpenMilestones = (repo: string, options?: CallOptions): Promise<Milestone[]> =>
  readAllPages(async (page) =>
    toPage(
      await forge.issueGetMilestonesList(...splitRepo(repo), { state: 'open', ...page }, options),
      toMilestone,
    ),
  );

/** Forms, which have fields in place of text, are left out. */
export async function fetchIssueTemplates(repo: string, options?: CallOptions): Promise<IssueTemplate[]> {
  const { data } = await forge.repoGetIssueTemplates(...splitRepo(repo), options);
  return toRows(data, (template) =>
    template.body?.length
      ? null
      : {
          file: template.file_name ?? '',
          name: template.name ?? '',
          about: template.about ?? '',
          title: template.title ?? '',
          body: (template.content ?? '').replace(/^\s*\n/, ''),
          labelNames: template.labels ?? [],
          assigneeLogins: template.assignees ?? [],
        },
  );
}
