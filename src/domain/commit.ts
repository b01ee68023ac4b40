export interface Commit {
  sha: string;
  message: string;
  authorName: string;
  date: string;
}

export interface CommitDetail extends Commit {
  files: { path: string; change: 'added' | 'removed' | 'modified' }[];
}

export function splitMessage(message: string) {
  const [subject = '', ...rest] = message.trim().split(/\r?\n/);
  return { subject, body: rest.join('\n').trim() };
}
