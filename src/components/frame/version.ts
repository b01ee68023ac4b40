/** A short value that changes with any of its parts, for a block's `version`. It is an FNV-1a hash. */
export function versionOf(...parts: (string | number | boolean | undefined)[]): string {
  const text = parts.join('\0');
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return `${text.length}.${(hash >>> 0).toString(36)}`;
}
