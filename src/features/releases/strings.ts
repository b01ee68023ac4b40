import { defineStrings } from '@/locales/defineStrings';

export const t = defineStrings('releases', {
  releases: 'Releases',
  none: 'No releases yet',
  draft: 'Draft',
  prerelease: 'Pre-release',
});
