import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from '@/components/keyboard';
import { ErrorState, FailureNotice, Screen, SectionTabs } from '@/components';
import { openInBrowserAction } from '@/components/forgePage';
import { useLinkIsDown } from '@/components/LinkBars';
import { readingColumn } from '@/components/placement';
import { isFailure } from '@/domain/failure';
import type { ItemKind, ItemRef } from '@/domain/item';
import { webPathTo } from '@/domain/target';
import { useMarkReadOnOpen } from '@/queries/inbox';
import { refreshThread } from '@/queries/threadChanges';
import type { TrailStop } from '@/stores/trail';
import { space } from '@/styles';
import { Conversation } from '../components/Conversation';
import { ItemFooter } from '../components/ItemFooter';
import { ItemHeader } from '../components/ItemHeader';
import { ItemMenu, type MenuStage } from '../components/ItemMenu';
import { SectionStack } from '../components/SectionStack';
import type { ItemExtras } from '../extras';
import { useFolding } from '../hooks/useFolding';
import { useThread, type Thread } from '../hooks/useThread';
import { t } from '../strings';

export interface ItemScreenProps extends ItemRef {
  /** What the link took it for. The forge has the last word. */
  kind: ItemKind;
  /** Shows a neighbour in the list that the item came from. */
  onStep?: (stop: TrailStop) => void;
  extras?: ItemExtras;
}

const CONVERSATION = 'conversation';
const NO_EXTRAS: ItemExtras = {};

export function ItemScreen({ repo, number, ...props }: ItemScreenProps) {
  return <ThreadLayout {...props} thread={useThread(repo, number)} />;
}

/** Marking redraws the lists and counts beneath, so it is mounted once the thread is on screen. */
function ReadReceipt({ item }: { item: ItemRef }) {
  useMarkReadOnOpen(item);
  return null;
}

type LayoutProps = Omit<ItemScreenProps, keyof ItemRef> & { thread: Thread };

// A query draws its component again when it starts, too, although nothing on screen changes.
const ThreadLayout = memo(function ThreadLayout({ thread, kind, onStep, extras = NO_EXTRAS }: LayoutProps) {
  const { ref, detail, error } = thread;
  const { repo, number } = ref;
  const isGone = isFailure(error, 'notFound');
  const item = isGone ? undefined : thread.item;
  const loaded = item && { ...thread, item };
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const linkIsDown = useLinkIsDown();
  const { folded, setFolded, onScrolled } = useFolding(item);
  const [menu, setMenu] = useState<MenuStage | null>(null);

  const { sections = [], onSection } = extras;
  const section = sections.find(({ key }) => key === extras.section)?.key ?? CONVERSATION;
  const refresh = () => Promise.all([refreshThread(ref), extras.onRefresh?.()]);
  const retry = () => void refresh();
  const unfold = useCallback(() => {
    Keyboard.dismiss();
    setFolded(false);
  }, [setFolded]);

  const failed = error !== null && (!detail || isGone);
  const conversation = failed ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Conversation thread={thread} extras={extras} onScrolled={onScrolled} onRefresh={refresh} />
  );

  return (
    <Screen
      showsItem
      fullWidth
      title={`#${number}`}
      subtitle={item?.repo ?? repo}
      onRefresh={refresh}
      actions={[
        openInBrowserAction(webPathTo({ ...(item ?? { repo, number, kind }), type: 'item' })),
        { icon: Ellipsis, label: t('more'), disabled: !item, onPress: () => setMenu('menu') },
      ]}
      footer={
        loaded && (
          <ItemFooter
            thread={loaded}
            typing={typing}
            showsComposer={section === CONVERSATION}
            extraActions={extras.actions}
            onStep={onStep}
          />
        )
      }
    >
      {item && <ItemHeader item={item} folded={folded || typing} onUnfold={unfold} />}
      {sections.length > 0 && !isGone && (
        <View style={readingColumn}>
          <SectionTabs
            label={t('sections')}
            options={[{ key: CONVERSATION, label: t('conversation') }, ...sections].map((tab) => ({
              ...tab,
              value: tab.key,
            }))}
            value={section}
            onChange={(key) => {
              setFolded(key !== CONVERSATION || null);
              onSection?.(key);
            }}
          />
        </View>
      )}
      {error && !failed && (!linkIsDown || !thread.entries) && (
        <View style={styles.notice}>
          <FailureNotice error={error} onRetry={retry} />
        </View>
      )}
      <SectionStack
        current={section}
        sections={[{ key: CONVERSATION, content: conversation }, ...sections]}
      />
      {loaded && menu && <ItemMenu thread={loaded} stage={menu} onStage={setMenu} />}
      {thread.isDrawn && <ReadReceipt item={item ?? ref} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ notice: { ...readingColumn, padding: space.gutter } });
