const comparable = (text: string) => text.replace(/\r\n/g, '\n').trim();

/** Compares text as the forge may have stored it: trimmed, and with either line ending. */
export const isSameText = (one: string, other: string) => comparable(one) === comparable(other);
