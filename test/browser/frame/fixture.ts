import { createServer } from 'node:http';
import { join } from 'node:path';
import type { FrameLocator } from '@playwright/test';
import { buildSync } from 'esbuild';
import { close, listen } from '../../forge/loopback';
import { test as base } from '../support';

let script: string | undefined;

/** The real frame components without the app around them, so that tests can hand them any blocks. */
function stageScript(): string {
  const expo = join(__dirname, 'expo.ts');
  script ??= buildSync({
    entryPoints: [join(__dirname, 'stage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    alias: {
      '@': join(__dirname, '../../../src'),
      'react-native': 'react-native-web',
      'expo-router': expo,
      'expo-crypto': expo,
      'expo-font': expo,
    },
    loader: { '.ttf': 'empty' },
    define: { __DEV__: 'false', global: 'window', 'process.env.NODE_ENV': '"production"' },
  }).outputFiles[0].text;
  return script;
}

type Stage = {
  frame: FrameLocator;
  /** Calls one of the functions in stage.tsx. */
  call: (name: string, argument: unknown) => Promise<void>;
  /** What the frame has told the app so far. */
  log: () => Promise<Record<string, any>>;
};

export const test = base.extend<{ stage: Stage }>({
  stage: async ({ page }, provide) => {
    const body = `<!doctype html><html lang="en"><title>Stage</title><meta name="viewport" content="width=device-width">
      <body style="margin:0"><div id="root" style="display:flex;height:100vh"></div>`;
    const server = createServer((_request, response) => response.end(body));
    await page.goto(`http://127.0.0.1:${await listen(server)}`);
    await page.addScriptTag({ content: stageScript() });
    await provide({
      frame: page.frameLocator('iframe'),
      call: (name, argument) =>
        page.evaluate(([called, given]) => window.stage[called](given), [name, argument]),
      log: () => page.evaluate(() => window.stage.log),
    });
    await close(server);
  },
});
