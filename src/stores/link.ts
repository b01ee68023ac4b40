import { createStore } from 'zustand/vanilla';

import { onAccountEnd } from './accountEnd';

/** What is known of the way to the forge just now. Never saved. */
export const linkStore = createStore(() => ({ offline: false, tokenRejected: false }));

onAccountEnd(() => linkStore.setState(linkStore.getInitialState()));
