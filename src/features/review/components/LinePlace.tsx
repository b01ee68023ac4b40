import { Text } from '@/components';
import type { LineAnchor } from '@/domain/lineAnchor';
import { placeText } from '@/markup/diff/remarks';
import { reveal } from '@/markup/diff/words';
import { t } from '../strings';

export const placeOf = (anchor: LineAnchor) =>
  t('place', { path: reveal(anchor.path), place: placeText(anchor) });

/** Which line a comment is about, and its code. */
export function LinePlace({ anchor }: { anchor: LineAnchor }) {
  return (
    <>
      <Text variant="strong" numberOfLines={1} ellipsizeMode="head">
        {placeOf(anchor)}
      </Text>
      <Text variant="code" ink="muted" numberOfLines={1}>
        {reveal(anchor.code.at(-1)?.slice(1).trim() ?? '')}
      </Text>
    </>
  );
}
