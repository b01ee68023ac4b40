import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LongTextField, Segmented } from '@/components';
import { MarkdownView } from '@/components/frame';
import { defineStyles, radius, space } from '@/styles';

import { t } from '../strings';

interface Props {
  repo: string;
  text: string;
  editable: boolean;
  onChange: (text: string) => void;
}

const modes = (['write', 'preview'] as const).map((value) => ({ value, label: t(value) }));

export function BodyField({ repo, text, editable, onChange }: Props) {
  const styles = useStyles();
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  return (
    <View style={styles.field}>
      <Segmented
        label={t('mode')}
        options={modes}
        value={mode}
        onChange={(next) => {
          Keyboard.dismiss();
          setMode(next);
        }}
      />
      {mode === 'write' ? (
        <LongTextField
          label={t('body')}
          placeholder={t('bodyHint')}
          editable={editable}
          value={text}
          style={styles.input}
          onChangeText={onChange}
        />
      ) : (
        <View style={styles.preview}>
          <MarkdownView
            title={t('preview')}
            text={text.trim() || t('nothingToPreview')}
            context={{ mode: 'comment', repo }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: space.md },
  input: { minHeight: 180 },
  preview: { height: 320, borderRadius: radius.control, overflow: 'hidden', backgroundColor: palette.card },
}));
