// Regenerates src/api/generated from the API description inside a Gitea binary.
// Only the operations that src/api calls as `forge.<operation>` are kept.
import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { generate } from 'orval';

const gitea = resolve(process.env.GITEA_BIN ?? '.tools/gitea/bin/gitea');
const folder = mkdtempSync(join(tmpdir(), 'forge-api-'));
chmodSync(folder, 0o777);
const template = execFileSync(gitea, ['embedded', 'view', 'templates/swagger/v1_json.tmpl'], {
  encoding: 'utf8',
  maxBuffer: 1e8,
  env: { ...process.env, GITEA_WORK_DIR: folder, GITEA_I_AM_BEING_UNSAFE_RUNNING_AS_ROOT: 'true' },
});
rmSync(folder, { recursive: true });
const description = JSON.parse(template.slice(template.search(/^{/m)).replace(/{{.*?}}/g, ''));

const source = readdirSync('src/api', { recursive: true })
  .filter((file) => file.endsWith('.ts') && !file.startsWith('generated'))
  .map((file) => readFileSync(join('src/api', file), 'utf8'))
  .join('\n');
const called = new Set(
  [...source.matchAll(/\bforge\s*\.(\w+)/g)]
    .map(([, name]) => name.toLowerCase())
    .concat(process.argv.slice(2).map((name) => name.toLowerCase())),
);
const operationIds = Object.values(description.paths)
  .flatMap((methods) => Object.values(methods).map((operation) => operation.operationId))
  .filter((id) => called.has(id.toLowerCase()));

await generate({
  input: { target: description, filters: { operationIds } },
  output: {
    target: 'src/api/generated/forge.ts',
    client: 'axios-functions',
    urlEncodeParameters: true,
    override: { mutator: { path: 'src/api/request.ts', name: 'request' } },
  },
});
