import type { CallOptions } from './call';
import * as forge from './generated/forge';

export async function countUnread(options?: CallOptions): Promise<number> {
  return (await forge.notifyNewAvailable(options)).data.new ?? 0;
}
