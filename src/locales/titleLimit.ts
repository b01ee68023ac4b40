import { TITLE_LIMIT, titleLength } from '@/domain/itemChange';

import { defineStrings } from './defineStrings';

const t = defineStrings('titleLimit', {
  plain: 'Use at most {{limit}} characters; this has {{length}}',
  wide: 'Use at most {{limit}} characters; this has {{length}}, as the forge counts some twice',
});

/** Says so if the forge would cut an issue's or a pull request's title short. */
export function titleTooLong(title: string): string | undefined {
  const length = titleLength(title);
  if (length <= TITLE_LIMIT) return undefined;
  return t(length > [...title.trim()].length ? 'wide' : 'plain', { limit: TITLE_LIMIT, length });
}
