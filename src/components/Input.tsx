import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { size, space, typeScale, usePalette, useScheme } from '@/styles';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Takes text as typed: no autocorrect, capitals or smart punctuation. */
  verbatim?: boolean;
  /** Verbatim, in the monospace face. */
  code?: boolean;
}

const asTyped: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

// Chromium lays out a long line seven times slower when it has to find the direction by itself.
const directionOf = (text = '') =>
  Platform.OS === 'web' && { dir: RIGHT_TO_LEFT.test(text) ? 'auto' : 'ltr' };

/** A themed text input with no frame of its own. */
export function Input({ verbatim, code, style, ...rest }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      keyboardAppearance={useScheme()}
      {...((verbatim || code) && asTyped)}
      // React Native has no switch for smart quotes; on iOS only this keyboard leaves them out.
      {...(code && Platform.OS === 'ios' && { keyboardType: 'ascii-capable' })}
      {...directionOf(rest.value)}
      {...rest}
      style={[
        styles.input,
        code && styles.code,
        rest.multiline && styles.multiline,
        { color: palette.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontFamily: typeScale.label.fontFamily,
    fontSize: typeScale.label.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontFamily: typeScale.code.fontFamily, fontSize: typeScale.body.fontSize },
  multiline: { textAlignVertical: 'top', lineHeight: typeScale.label.lineHeight },
});
