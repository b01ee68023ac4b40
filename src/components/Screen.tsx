import { useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { use, useCallback, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '@/styles';
import { BlockedReasons } from './BlockedReasons';
import type { IconAction } from './IconButton';
import { LinkBars } from './LinkBars';
import { goBack } from './navigation';
import { useBottomBars } from './notes';
import { LeaveContext, PlacementContext, readingColumn } from './placement';
import { ScreenHeader } from './ScreenHeader';
import { t } from './strings';

interface Props {
  title: string;
  subtitle?: string;
  /** The first screen of a tab or a flow: a large title and no Back. */
  root?: boolean;
  actions?: IconAction[];
  /** Replaces what Back or Dismiss does. */
  onLeave?: () => void;
  /** Adds the browser's stand-in for the pull gesture. */
  onRefresh?: () => unknown;
  /** Names that stand-in "Refresh item". */
  showsItem?: boolean;
  /** Uses the whole width, as a diff does, and not the reading width. */
  fullWidth?: boolean;
  /** Leaves out the offline and token bars. */
  hideBars?: boolean;
  /** Stays below the body and above the keyboard, as a composer does. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: Props) {
  const back = use(LeaveContext) ?? goBack;
  const { title, subtitle, root, actions = [], onLeave = back, onRefresh, showsItem, fullWidth } = props;
  const styles = useStyles();
  const placement = use(PlacementContext);
  const insets = useSafeAreaInsets();

  const leave =
    placement === 'modal' ? { icon: X, label: t('dismiss') } : { icon: ChevronLeft, label: t('back') };
  const refresh: IconAction[] =
    onRefresh && Platform.OS === 'web'
      ? [{ icon: RefreshCw, label: t(showsItem ? 'refreshItem' : 'refresh'), onPress: onRefresh }]
      : [];
  const column = fullWidth ? null : styles.column;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={column}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          large={root}
          leading={root || placement === 'pane' ? undefined : { ...leave, onPress: onLeave }}
          actions={[...refresh, ...actions]}
        />
        <BlockedReasons actions={actions} align="right" />
      </View>
      {!props.hideBars && placement !== 'pane' && <LinkBars />}
      <View style={[styles.body, column]}>{props.children}</View>
      {props.footer ? <ScreenFooter>{props.footer}</ScreenFooter> : null}
      {(placement === 'page' || placement === 'modal') && <HomeBarGap />}
    </View>
  );
}

/** A bar at the bottom of a screen that notes stay above. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useBottomBars.setState({ footer: height });
      return () => useBottomBars.setState(({ footer }) => ({ footer: footer === height ? 0 : footer }));
    }, [height]),
  );
  return (
    <View style={readingColumn} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

export function HomeBarGap() {
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  return <View style={{ height: typing ? 0 : bottom }} />;
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  column: readingColumn,
  body: { flex: 1 },
}));
