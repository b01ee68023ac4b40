import { defaultPreferences } from '@/domain/preferences';

import { createSavedStore } from './savedStore';

export const preferencesStore = createSavedStore({
  name: 'preferences',
  version: 1,
  initial: defaultPreferences,
  outlivesAccount: true,
});
