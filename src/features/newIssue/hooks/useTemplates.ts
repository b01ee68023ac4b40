import { useQuery } from '@tanstack/react-query';

import { withTemplateText, type IssueDraft, type IssueTemplate } from '@/domain/issueDraft';
import { withLabel, without } from '@/domain/itemChange';
import { isSameName } from '@/domain/itemFilter';
import { assigneesQuery, labelsQuery, templatesQuery } from '@/queries/itemChoices';

const NONE: IssueTemplate[] = [];

const isAmong = (names: string[], name: string) => names.some((other) => isSameName(other, name));

/** A repository's templates. The labels and people that they name are read too, which the pickers then reuse. */
export function useTemplates(repo: string) {
  const enabled = repo !== '';
  const templates = useQuery({ ...templatesQuery(repo), enabled }).data ?? NONE;
  const labels = useQuery({ ...labelsQuery(repo), enabled });
  const people = useQuery({ ...assigneesQuery(repo), enabled });

  function withTemplate(draft: IssueDraft, template: IssueTemplate): IssueDraft {
    const filled = withTemplateText(draft, template, templates);
    const known = labels.data ? [...labels.data.own, ...labels.data.organisation] : [];
    const labelsOf = (one?: IssueTemplate) =>
      known.filter(({ name }) => isAmong(one?.labelNames ?? [], name));
    const peopleOf = (one?: IssueTemplate) =>
      (people.data ?? []).filter(({ login }) => isAmong(one?.assigneeLogins ?? [], login));
    // A template whose text is replaced takes its labels and assignees with it.
    const replaced = templates.find(({ body }) => body !== '' && body === draft.body);
    const assignees = without(draft.assignees, peopleOf(replaced));
    return {
      ...filled,
      labels: labelsOf(template).reduce(withLabel, without(draft.labels, labelsOf(replaced))),
      assignees: [...assignees, ...without(peopleOf(template), assignees)],
    };
  }

  return { templates: labels.isPending || people.isPending ? NONE : templates, withTemplate };
}
