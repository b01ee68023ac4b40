// Loaded before the preset's set-up, while the global is still Node's own.
globalThis.nodeFetch ??= globalThis.fetch;

export const fetch: typeof globalThis.fetch = (...request) => globalThis.nodeFetch(...request);
