import { randomUUID } from 'expo-crypto';
import {
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Ink, type Palette, type Scheme, usePalette, useScheme } from '@/styles';
import type { FrameBlock } from './feed';
import { type FrameEvents, PageLink } from './pageLink';
import { shellDocument } from './shell';
import { t } from './strings';
import { Surface } from './Surface';
import type { SurfaceHandle } from './surfaceProps';

export type FrameHandle = { scrollTo: (key: string) => void };

export type HtmlFrameProps = FrameEvents & {
  ref?: Ref<FrameHandle>;
  /** What a screen reader calls the frame. */
  title: string;
  blocks: readonly FrameBlock[];
  /** Added to the page's own styles. Each colour of the palette is a variable, such as `--accent-soft`. */
  css?: string;
  /** The key of the block to show first. */
  openAt?: string;
  ground?: Ink;
};

function themeCss(palette: Palette, ground: Ink, scheme: Scheme, fontScale: number): string {
  const variables = Object.entries(palette).map(
    ([name, colour]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${colour}`,
  );
  return `html{${variables.join(';')};background:${palette[ground]};font-size:${16 * fontScale}px}body{color-scheme:${scheme}}`;
}

/** One web view for a whole thread, README, file or diff. It fills its parent and scrolls by itself. */
export function HtmlFrame({
  ref,
  title,
  blocks,
  css = '',
  openAt,
  ground = 'card',
  ...events
}: HtmlFrameProps) {
  const palette = usePalette();
  const scheme = useScheme();
  const { height, fontScale } = useWindowDimensions();
  const [shell] = useState(() => shellDocument(randomUUID()));
  const [link] = useState(() => new PageLink());
  const attach = useCallback((surface: SurfaceHandle | null) => link.attach(surface), [link]);
  const canRefresh = events.onRefresh !== undefined;
  const setup = useMemo(
    () => ({
      title,
      canRefresh,
      lang: t('lang'),
      css: themeCss(palette, ground, scheme, fontScale) + css,
      labels: { loadImage: t('loadImage'), retryImage: t('retryImage'), scroller: t('scroller') },
    }),
    [title, canRefresh, palette, ground, scheme, fontScale, css],
  );

  useLayoutEffect(() => link.listen(events));
  useLayoutEffect(() => link.configure(setup), [link, setup]);
  useEffect(() => link.feed.update(blocks, openAt, height), [link, blocks, openAt, height]);
  useEffect(() => () => link.feed.pause(), [link]);
  useImperativeHandle(ref, () => ({ scrollTo: link.scrollTo }), [link]);

  // The page is transparent until it has its colours, so there is never a white flash.
  return (
    <View style={[styles.fill, { backgroundColor: palette[ground] }]}>
      <Surface ref={attach} shell={shell} title={title} dark={scheme === 'dark'} onMessage={link.receive} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
