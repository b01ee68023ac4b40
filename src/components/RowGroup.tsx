import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, radius, size, space } from '@/styles';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface RowBase {
  label: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Why the row cannot be used. It disables the row and shows beneath the label. */
  blockedBy?: string | null;
  disabled?: boolean;
}

export type RowSpec = RowBase &
  (
    | { kind: 'value'; value: string }
    | { kind: 'link'; value?: string; onPress: () => void }
    | { kind: 'command' | 'action' | 'destructive'; busy?: boolean; onPress: () => void }
    | { kind: 'toggle'; on: boolean; onChange: (on: boolean) => void }
    | { kind: 'choice'; chosen: boolean; multiple?: boolean; onPress: () => void }
  );

interface Props {
  title?: string;
  footer?: string;
  /** Falsy entries are skipped, so that a row can be conditional. */
  rows: (RowSpec | false | null | undefined)[];
}

export function RowGroup({ title, footer, rows }: Props) {
  const styles = useStyles();
  const shown = rows.filter((row) => !!row);
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="strong" ink="muted" style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <View style={styles.rows}>
        {shown.map((row, index) => (
          <View key={index}>
            {index > 0 && <View style={styles.divider} />}
            <GroupedRow row={row} />
          </View>
        ))}
      </View>
      {footer ? (
        <Text variant="caption" ink="muted" style={styles.aside}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

function controlOf(row: Exclude<RowSpec, { kind: 'value' }>): TapProps {
  switch (row.kind) {
    case 'toggle':
      return { role: 'switch', 'aria-checked': row.on, onPress: () => row.onChange(!row.on) };
    case 'choice':
      return {
        role: row.multiple ? 'checkbox' : 'radio',
        'aria-checked': row.chosen,
        onPress: () => row.onPress(),
      };
    case 'link':
      return { onPress: () => row.onPress() };
    default:
      return { 'aria-busy': row.busy, onPress: () => !row.busy && row.onPress() };
  }
}

export function GroupedRow({ row }: { row: RowSpec }) {
  const styles = useStyles();
  const ink = row.kind === 'destructive' ? 'closed' : row.kind === 'action' ? 'accent' : 'text';
  const detail = row.blockedBy || row.detail;
  const value = 'value' in row ? row.value : undefined;
  // A blocked row fades piece by piece, so that its reason stays readable.
  const faded = row.blockedBy ? styles.faded : null;
  const content = (
    <>
      {row.leading}
      {row.icon && <Icon glyph={row.icon} ink={ink === 'text' || faded ? 'muted' : ink} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" ink={ink} style={faded}>
            {row.label}
          </Text>
          {value ? (
            <Text variant="label" ink="muted" selectable={row.kind === 'value'} style={faded}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" ink="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {row.kind === 'link' && <Icon glyph={ChevronRight} size={18} ink="muted" />}
      {row.kind === 'choice' && (
        <View style={[styles.check, faded]}>
          {row.chosen ? (
            <Icon glyph={row.multiple ? SquareCheck : Check} ink="accent" />
          ) : (
            row.multiple && <Icon glyph={Square} ink="outline" />
          )}
        </View>
      )}
      {row.kind === 'toggle' && (
        <View style={[styles.track, row.on && styles.trackOn, faded]}>
          <View style={styles.thumb} />
        </View>
      )}
      {'busy' in row && row.busy && <Spinner />}
    </>
  );
  if (row.kind === 'value') return <View style={styles.row}>{content}</View>;
  return (
    <Tap
      aria-label={row.label}
      accessibilityHint={[value, detail].filter(Boolean).join('. ') || undefined}
      disabled={Boolean(row.disabled || row.blockedBy)}
      feedback="shade"
      style={[styles.row, faded && styles.solid]}
      {...controlOf(row)}
    >
      {content}
    </Tap>
  );
}

const useStyles = defineStyles((palette) => ({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.row },
  rows: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: palette.card },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: space.row, backgroundColor: palette.line },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.row,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  faded: { opacity: 0.45 },
  solid: { opacity: 1 },
  check: { width: 20 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.card },
}));
