import type { Label } from './item';
import type { Person } from './person';
import { isSameText } from './text';

export const NEW_ISSUE_KEY = 'newIssue';

export interface IssueDraft {
  /** The repository that the labels and assignees were chosen in. */
  repo: string;
  title: string;
  body: string;
  assignees: Person[];
  labels: Label[];
}

/** One of a repository's Markdown templates for new issues. */
export interface IssueTemplate {
  file: string;
  name: string;
  about: string;
  title: string;
  body: string;
  labelNames: string[];
  assigneeLogins: string[];
}

/** Fills in a template's text. It replaces only another template's untouched text, and follows anything typed. */
export function withTemplateText(
  draft: IssueDraft,
  template: IssueTemplate,
  all: IssueTemplate[],
): IssueDraft {
  const isUntyped = (field: 'title' | 'body') =>
    draft[field].trim() === '' || all.some((other) => isSameText(other[field], draft[field]));
  const extended = draft.body.includes(template.body.trim())
    ? draft.body
    : `${draft.body.trimEnd()}\n\n${template.body}`;
  return {
    ...draft,
    title: isUntyped('title') ? template.title : draft.title,
    body: isUntyped('body') ? template.body : extended,
  };
}
