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
