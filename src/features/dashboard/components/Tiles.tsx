import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Inbox from 'lucide-react-native/icons/inbox';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Tap, Text, useIsWide, type Glyph } from '@/components';
import { useOpenCount, useRepositoryCount, useUnreadCount } from '@/queries/counts';
import { defineStyles, radius, space, type Hue } from '@/styles';

import { t } from '../strings';

/** The lists that live in tabs. Opening one from its tile clears its filters, so that it shows what was counted. */
export type CountedList = 'issues' | 'pulls' | 'inbox';

interface TileProps {
  name: CountedList | 'repositories';
  count: number | undefined;
  glyph: Glyph;
  hue: Hue;
  onPress: () => void;
}

/** Room for a title's longest word. Where large text leaves less, fewer tiles share a row. */
const NARROWEST = 115;

function Tile({ name, count, glyph, hue, onPress }: TileProps) {
  const styles = useStyles();
  const minWidth = NARROWEST * Math.min(useWindowDimensions().fontScale, 2.5);
  const shown = count?.toLocaleString() ?? '–';
  return (
    <Tap
      aria-label={t(name)}
      accessibilityHint={shown}
      feedback="shrink"
      style={[styles.tile, useIsWide() && styles.quarter, { minWidth }]}
      onPress={onPress}
    >
      <View style={styles.figure}>
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          {shown}
        </Text>
        <Icon glyph={glyph} size={24} ink={hue} />
      </View>
      <Text variant="strong" ink="muted">
        {t(name)}
      </Text>
    </Tap>
  );
}

export function Tiles({ onOpenList }: { onOpenList: (list: CountedList) => void }) {
  const styles = useStyles();
  const list = (name: CountedList) => ({ name, onPress: () => onOpenList(name) });
  return (
    <View style={styles.grid}>
      <Tile
        name="repositories"
        count={useRepositoryCount()}
        glyph={BookMarked}
        hue="draft"
        onPress={() => router.push('/repos')}
      />
      <Tile {...list('pulls')} count={useOpenCount('pull')} glyph={GitPullRequest} hue="merged" />
      <Tile {...list('issues')} count={useOpenCount('issue')} glyph={CircleDot} hue="open" />
      <Tile {...list('inbox')} count={useUnreadCount()} glyph={Inbox} hue="accent" />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gutter },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  quarter: { flexBasis: '20%' },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
