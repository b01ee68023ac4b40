// Bundles what runs inside the web view. `--check` fails if the committed bundles are out of date.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const frame = fileURLToPath(new URL('../src/components/frame', import.meta.url));

function bundle(entry) {
  const { outputFiles } = buildSync({
    entryPoints: [join(frame, 'page', entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome90'],
  });
  return outputFiles[0].text.trim();
}

const outputs = {
  'page.json': { script: bundle('main.ts'), css: bundle('page.css') },
  'highlighter.json': { script: bundle('highlighter.ts') },
};

mkdirSync(join(frame, 'generated'), { recursive: true });
for (const [name, content] of Object.entries(outputs)) {
  const file = join(frame, 'generated', name);
  const text = `${JSON.stringify(content, null, 2)}\n`;
  if (!process.argv.includes('--check')) writeFileSync(file, text);
  else if (readFileSync(file, 'utf8') !== text) {
    console.error(`${name} is out of date: run npm run build:frame`);
    process.exitCode = 1;
  }
}
