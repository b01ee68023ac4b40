/** Replaces half of a surrogate pair, which cutting or pasting can leave, with U+FFFD as the forge does. */
export const wellFormed = (text: string) => text.replace(/[\ud800-\udfff]/gu, '\ufffd');

/** Escapes any text for a part of a URL. `encodeURIComponent` alone throws on half of a pair. */
// eslint-disable-next-line no-restricted-globals
export const escapeForUrl = (text: string) => encodeURIComponent(wellFormed(text));

// Go also trims U+0085.
const comparable = (text: string) =>
  wellFormed(text)
    .replace(/\r\n|\u0085/g, '\n')
    .trim();

/** Compares text as the forge may have stored it: trimmed, and with either line ending. */
export const isSameText = (one: string, other: string) => comparable(one) === comparable(other);

/** Undoes what a phone's keyboard or a paste does to typed text: curly quotes, dashes and split accents. */
export const plainlyTyped = (text: string) =>
  text.normalize().replace(/[‘’]/g, "'").replace(/[“”„]/g, '"').replace(/—/g, '--').replace(/–/g, '-');
