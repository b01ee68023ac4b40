import type { ItemKind } from '@/domain/item';

import type { CallOptions } from './call';
import * as forge from './generated/forge';

export async function countOpenItems(kind: ItemKind, options?: CallOptions): Promise<number> {
  const type = kind === 'pull' ? 'pulls' : 'issues';
  return (await forge.issueSearchIssues({ state: 'open', type, limit: 1 }, options)).total ?? 0;
}

export async function countUnread(options?: CallOptions): Promise<number> {
  return (await forge.notifyNewAvailable(options)).data.new ?? 0;
}
