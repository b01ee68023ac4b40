import page from './generated/page.json';

/** The frame's one document. It can load nothing, and runs only scripts that carry the nonce. */
export function shellDocument(nonce: string): string {
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`;
  return (
    `<!doctype html><html><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    `<meta http-equiv="x-dns-prefetch-control" content="off">` +
    `<meta name="viewport" content="width=device-width,initial-scale=1,minimum-scale=1">` +
    `<style>${page.css}</style></head>` +
    `<body><main></main><script nonce="${nonce}">${page.script}</script></body></html>`
  );
}
