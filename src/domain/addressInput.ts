export const MAX_ADDRESS_LENGTH = 2000;
const MAX_SUBPATH_DEPTH = 4;

export type AddressProblem = 'empty' | 'tooLong' | 'scheme' | 'credentials' | 'malformed';

export interface TypedAddress {
  /** In order of preference: both schemes where none was typed. */
  origins: string[];
  /** The sub-path that the forge most likely lives under, or an empty string. */
  likelyPath: string;
  /** Shorter paths to try, longest first, since a pasted link has the sub-path somewhere inside it. */
  otherPaths: string[];
}

// Where the forge's own part of a pasted link begins.
const FORGE_PAGE =
  /\/(api\/(v1|swagger)|user\/(login|settings|sign_up)|explore|notifications|[^/]+\/[^/]+\/(issues|pulls|src|commits?|releases|wiki|settings|actions)|issues|pulls|[^/]+\/[^/]+\.git)(\/|$)/i;

/** Text without the spaces, and the invisible marks, that pasting brings along. */
export const trimPasted = (text: string) =>
  text.replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '').trim();

function toUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Reads a server address as people type or paste it. */
export function parseAddress(input: string): TypedAddress | AddressProblem {
  if (input.length > MAX_ADDRESS_LENGTH) return 'tooLong';
  const text = trimPasted(input).replace(/^[<"'“‘]+|[>"'”’,;]+$/g, '');
  if (!text) return 'empty';

  const typedScheme = /^(https?)(?::\/*|\/\/)/i.exec(text);
  if (!typedScheme && /^([a-z][\w+.-]*:\/\/|git@|(javascript|mailto|data):)/i.test(text)) return 'scheme';
  const rest = text
    .slice(typedScheme?.[0].length ?? 0)
    .replace(/^\/\//, '')
    .replace(/^[\da-f]*:[\da-f]*:[\da-f:]*(?=\/|$)/i, '[$&]');
  const schemes = typedScheme?.[1] ? [typedScheme[1].toLowerCase()] : ['https', 'http'];
  const urls = schemes.flatMap((scheme) => toUrl(`${scheme}://${rest}`) ?? []);

  const [url] = urls;
  if (!url?.hostname || /^[^/?#]*\s/.test(rest)) return 'malformed';
  if (url.username || url.password) return 'credentials';

  const path = url.pathname.replace(/\/+/g, '/').replace(/\/$/, '');
  const likelyPath = path.slice(0, FORGE_PAGE.exec(path)?.index);
  const segments = path.split('/').slice(1, MAX_SUBPATH_DEPTH + 1);
  const prefixes = ['', ...segments.map((_, index) => `/${segments.slice(0, index + 1).join('/')}`)];
  return {
    origins: urls.map(({ protocol, host }) => `${protocol}//${host.toLowerCase()}`),
    likelyPath,
    otherPaths: prefixes.reverse().filter((prefix) => prefix !== likelyPath),
  };
}

export const isPlainHttp = (address: string) => /^http(:|\/\/)/i.test(trimPasted(address));
