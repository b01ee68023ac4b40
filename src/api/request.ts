import { ForgeError } from '@/domain/failure';

import type { Call, CallOptions, Client, Reply } from './call';

let signedInClient: Client = () => Promise.reject(new ForgeError('cancelled'));

export function setSignedInClient(client: Client): void {
  signedInClient = client;
}

/** Every call to the forge passes through here, the generated ones too. */
export const request = <Data>(call: Call, options?: CallOptions): Promise<Reply<Data>> =>
  (options?.client ?? signedInClient)<Data>(call, options);
