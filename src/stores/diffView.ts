import { createSavedStore } from './savedStore';

export const diffViewStore = createSavedStore({
  name: 'diffView',
  version: 1,
  initial: { wrap: true },
  outlivesAccount: true,
});
