import { StyleSheet, View } from 'react-native';
import { size, space } from '@/styles';
import { IconButton, type IconAction } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  large?: boolean;
  leading?: IconAction;
  actions: IconAction[];
}

// Titles grow less than body text, as in the platforms' own bars, to leave room for the buttons.
const TITLE_SCALE = 1.4;
const LARGE_TITLE_SCALE = 1.2;

export function ScreenHeader({ title, subtitle, large, leading, actions }: Props) {
  // Equal sides centre the title. A long title takes its room from the emptier side.
  const side = { flexGrow: large ? 0 : 1, flexBasis: large ? undefined : 0 };
  return (
    <View style={[styles.header, large && styles.largeHeader]}>
      <View style={[side, leading && styles.touch]}>{leading && <IconButton {...leading} />}</View>
      <View style={[styles.titles, large && styles.largeTitles]}>
        {title ? (
          <Text
            role="heading"
            variant={large ? 'display' : subtitle ? 'title' : 'header'}
            centered={!large}
            numberOfLines={1}
            maxFontSizeMultiplier={large ? LARGE_TITLE_SCALE : TITLE_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            ink="muted"
            centered={!large}
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={TITLE_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[side, styles.actions, { minWidth: actions.length * size.touch }]}>
        {actions.map((action, index) => (
          <IconButton key={index} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  largeHeader: { paddingTop: space.md, paddingBottom: space.sm },
  touch: { minWidth: size.touch },
  titles: { flexShrink: 1, paddingHorizontal: space.xs },
  largeTitles: { flexGrow: 1, paddingLeft: space.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
