import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitsField, lineCount, partAt, splitIntoParts, type TextPart } from '@/domain/textParts';
import { space } from '@/styles';
import { TextField } from './Field';
import { Picker } from './Picker';
import { RowGroup } from './RowGroup';
import { t } from './strings';

type Props = ComponentProps<typeof TextField> & { value: string; onChangeText: (text: string) => void };

function nameOf(text: string, { start, end, line, column }: TextPart): string {
  const first = line.toLocaleString();
  const last = (line + lineCount(text.slice(start, end)) - 1).toLocaleString();
  if (column > 1) return t('fromColumn', { line: first, column: column.toLocaleString() });
  return first === last ? t('oneLine', { line: first }) : t('lineRange', { first, last });
}

/** A field of several lines for text of any length. It holds one part of a long text at a time. */
export function LongTextField({ value, onChangeText, ...field }: Props) {
  const [held, hold] = useState(() => ({ text: value, part: partAt(value, 0) }));
  const [picking, setPicking] = useState(false);
  const show = (offset: number) => hold({ text: value, part: partAt(value, offset) });
  if (held.text !== value) show(held.part.start);

  const { start, end } = held.part;
  const restLength = held.text.length - end;

  function type(typed: string) {
    const text = value.slice(0, start) + typed + value.slice(end);
    hold({
      text,
      part: fitsField(typed) ? { ...held.part, end: start + typed.length } : partAt(text, start),
    });
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...field}
        // A new field for each part starts at its top, and takes no late keystroke meant for the last.
        key={`${start}:${restLength}`}
        multiline
        value={value.slice(start, end)}
        onChangeText={type}
      />
      {start + restLength > 0 && (
        <RowGroup
          footer={t('inParts')}
          rows={[
            {
              kind: 'link',
              label: t('part'),
              value: nameOf(value, held.part),
              onPress: () => setPicking(true),
            },
          ]}
        />
      )}
      {picking && (
        <Picker
          open
          title={t('part')}
          options={splitIntoParts(value).map((part) => ({ value: part.start, label: nameOf(value, part) }))}
          chosen={[start]}
          onPick={show}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
