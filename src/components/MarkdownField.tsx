import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { MarkdownContext } from '@/markup/links';
import { defineStyles, radius, space } from '@/styles';
import { MarkdownView } from './frame';
import { LongTextField } from './LongTextField';
import { Segmented } from './sections';
import { t } from './strings';

interface Props {
  label: string;
  context: MarkdownContext;
  value: string;
  minHeight?: number;
  readOnly: boolean;
  onChangeText: (text: string) => void;
}

/** A phone grows the field with its text, and this much still shows above a keyboard. */
const MAX_HEIGHT = 320;
const modes = (['write', 'preview'] as const).map((value) => ({ value, label: t(value) }));

/** A form's Markdown text, with tabs to write and to preview it. */
export function MarkdownField({ context, minHeight = 180, ...field }: Props) {
  const styles = useStyles();
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  return (
    <View style={styles.field}>
      <Segmented
        label={t('viewOf', { label: field.label })}
        options={modes}
        value={mode}
        onChange={(next) => {
          Keyboard.dismiss();
          setMode(next);
        }}
      />
      {mode === 'write' ? (
        <LongTextField
          {...field}
          placeholder={t('markdownHint')}
          style={{ minHeight, maxHeight: MAX_HEIGHT }}
        />
      ) : (
        <View style={styles.preview}>
          <MarkdownView
            title={t('preview')}
            text={field.value.trim() ? field.value : t('nothingToPreview')}
            context={context}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: space.md },
  preview: {
    height: MAX_HEIGHT,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
}));
