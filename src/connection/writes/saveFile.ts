import { fetchCommits } from '@/api/commits';
import { commitFile, fetchBlob, shaIfStored, type FileChange } from '@/api/files';
import { contentFromBytes, type RepoFile } from '@/domain/file';
import { applyEdit } from '@/domain/fileEdit';
import { isSameText } from '@/domain/text';

import { sendOnce } from '../sendOnce';

/** Further back than this, a resend meets a conflict rather than its own commit. */
const RECENT_COMMITS = { page: 1, limit: 3 };

export interface FileSave extends Omit<FileChange, 'bytes'> {
  /** As the text field holds it. */
  text: string;
  /** The version that the text started from, with its exact text if that is at hand. */
  origin?: { sha: string; text?: string };
}

async function originalText({ repo, path, origin }: FileSave): Promise<string> {
  if (!origin || origin.text !== undefined) return origin?.text ?? '';
  const content = contentFromBytes({ kind: 'file', name: path }, await fetchBlob(repo, origin.sha));
  return content.type === 'text' ? content.text : '';
}

/** Commits an edit or a new file, and resolves to the file as it is now stored. */
export async function saveFile(draftKey: string, save: FileSave): Promise<RepoFile> {
  const { repo, path, branch, sha, message } = save;
  const text = applyEdit(await originalText(save), save.text);
  const payload = { path, branch, sha, message, text };
  const changeOf = (sent: typeof payload) => ({ ...sent, repo, bytes: new TextEncoder().encode(sent.text) });

  const stored = await sendOnce({
    key: draftKey,
    payload,
    send: () => commitFile(changeOf(payload)),
    async lookalikes(sent) {
      const change = changeOf(sent);
      const { rows } = await fetchCommits(change, RECENT_COMMITS);
      const named = rows.filter((commit) => isSameText(commit.message, sent.message)).reverse();
      const found = await Promise.all(
        named.map(async ({ sha: id }) => ({ id, sha: (await shaIfStored(change, id)) ?? '' })),
      );
      return found.filter((commit) => commit.sha);
    },
  });
  return { sha: stored.sha, content: { type: 'text', text } };
}
