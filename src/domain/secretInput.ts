import { trimPasted } from './addressInput';
import type { ExtraHeaders } from './server';

export const MAX_SECRET_LENGTH = 4000;

export type TokenProblem = 'empty' | 'spaces' | 'characters' | 'tooLong';
export type HeaderProblem = 'name' | 'authorization' | 'reserved' | 'repeated' | 'value' | 'tooLong';

export interface HeaderEntry {
  name: string;
  value: string;
}

export function tokenProblem(input: string): TokenProblem | null {
  const token = trimPasted(input);
  if (!token) return 'empty';
  if (token.length > MAX_SECRET_LENGTH) return 'tooLong';
  if (/\s/.test(token)) return 'spaces';
  return /^[!-~]+$/.test(token) ? null : 'characters';
}

// The app sets these itself, or they would make the forge act as someone else.
const RESERVED = /^(host|content-length|content-type|connection|transfer-encoding|sudo)$/i;

const cleanName = (name: string) => trimPasted(name).replace(/:$/, '');

const filledIn = (entries: HeaderEntry[]) =>
  entries
    .map(({ name, value }) => ({ name: cleanName(name), value: trimPasted(value) }))
    .filter(({ name, value }) => name || value);

export function headerNameProblem(entry: HeaderEntry, all: HeaderEntry[]): HeaderProblem | null {
  const name = filledIn([entry])[0]?.name.toLowerCase();
  if (name === undefined) return null;
  if (name === 'authorization') return 'authorization';
  if (RESERVED.test(name)) return 'reserved';
  if (!/^[\w!#$%&'*+.^`|~-]{1,200}$/.test(name)) return 'name';
  return filledIn(all).filter((other) => other.name.toLowerCase() === name).length > 1 ? 'repeated' : null;
}

export function headerValueProblem(entry: HeaderEntry): HeaderProblem | null {
  const value = filledIn([entry])[0]?.value;
  if (value === undefined) return null;
  if (value.length > MAX_SECRET_LENGTH) return 'tooLong';
  return /^[ -~]+$/.test(value) ? null : 'value';
}

export const toExtraHeaders = (entries: HeaderEntry[]): ExtraHeaders =>
  Object.fromEntries(filledIn(entries).map(({ name, value }) => [name, value]));
