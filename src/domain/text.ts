// Go also trims U+0085, and stores half of a surrogate pair as U+FFFD.
const comparable = (text: string) =>
  text
    .replace(/\r\n|\u0085/g, '\n')
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .trim();

/** Compares text as the forge may have stored it: trimmed, and with either line ending. */
export const isSameText = (one: string, other: string) => comparable(one) === comparable(other);
