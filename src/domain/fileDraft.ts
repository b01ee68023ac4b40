import type { FilePlace } from './file';

export interface FileDraft {
  /** The name typed for a new file. */
  name?: string;
  /** Undefined until the text differs from the file's. */
  text?: string;
  /** The version that `text` started from. The forge refuses to replace any other. */
  sha?: string;
  /** The file was found missing on the chosen branch, so saving creates it. */
  recreates?: boolean;
  message?: string;
  branch?: string;
  /** The branch that Reload read from, where that is not the one that was opened. */
  reloadedFrom?: string;
  /** Texts that Reload put aside. */
  setAside?: string[];
}

/** For a new file, `place` is the folder that it goes in. */
export const fileDraftKey = ({ repo, ref = '', path }: FilePlace, isNew = false) =>
  `${isNew ? 'new-file' : 'file'}:${repo.toLowerCase()}:${ref}:${path}`;

/** Makes way for other text without losing what was typed. */
export function setTextAside({ text, sha, recreates, setAside = [], ...rest }: FileDraft): FileDraft {
  const texts = text === undefined || setAside.includes(text) ? setAside : [...setAside, text];
  return texts.length > 0 ? { ...rest, setAside: texts } : rest;
}
