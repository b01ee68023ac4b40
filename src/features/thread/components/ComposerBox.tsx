import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, useWindowDimensions, View, type TextStyle } from 'react-native';
import { Chip, ChipStrip, IconButton, Input, type IconAction } from '@/components';
import { caretAfterEdit, completeMention, mentionAt } from '@/domain/composing';
import { defineStyles, size, space } from '@/styles';
import { useComposerFocus } from '../hooks/useComposerFocus';
import { showPreview, usePreviewedId } from '../hooks/usePreview';
import type { LoadedThread } from '../hooks/useThread';
import { t } from '../strings';
import { MentionChips } from './MentionChips';

interface Props {
  thread: LoadedThread;
  label: string;
  text: string;
  onChange: (text: string) => void;
  readOnly: boolean;
  submit: Omit<IconAction, 'solid'>;
  /** Chips after Preview. The row shows only with these or with text. */
  tools?: ReactNode;
}

const TALLEST = 164;
/** Of the window's height, so that a small or turned phone still shows the thread. */
const LARGEST_SHARE = 0.2;

// A phone's input grows by itself; a browser's has to be told to.
const growing = Platform.OS === 'web' && { rows: 1, style: { fieldSizing: 'content' } as TextStyle };

/** The growing input with its round button, and above it the tools or the names that complete an `@`. */
export function ComposerBox({ thread, label, text, onChange, readOnly, submit, tools }: Props) {
  const styles = useStyles();
  const { id } = thread.item;
  const input = useComposerFocus(thread.item);
  const maxHeight = Math.min(TALLEST, useWindowDimensions().height * LARGEST_SHARE);
  const [caret, setCaret] = useState(0);
  const previewing = usePreviewedId((previewed) => previewed === id);
  const hasText = text.trim() !== '';
  const mention = mentionAt(text, caret);

  useEffect(() => (hasText && previewing ? () => showPreview(null) : undefined), [hasText, previewing]);

  function complete(login: string) {
    if (mention) onChange(completeMention(text, mention, login));
    setCaret(0);
    input.current?.focus();
  }

  function togglePreview() {
    Keyboard.dismiss();
    showPreview(previewing ? null : id);
  }

  return (
    <>
      {(hasText || tools) && (
        <ChipStrip>
          {mention && <MentionChips thread={thread} typed={mention.typed} onPick={complete} />}
          <Chip
            icon={Eye}
            label={t('preview')}
            active={previewing}
            disabled={!hasText}
            onPress={togglePreview}
          />
          {tools}
        </ChipStrip>
      )}
      <View style={styles.row}>
        <Input
          {...growing}
          ref={input}
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          readOnly={readOnly}
          style={[styles.input, { maxHeight }, growing && growing.style]}
          onChangeText={(next) => {
            setCaret(caretAfterEdit(text, next));
            onChange(next);
          }}
        />
        <View style={styles.submit}>
          <IconButton {...submit} solid />
        </View>
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingBottom: 6,
  },
  input: {
    flex: 1,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: size.row / 2,
    backgroundColor: palette.card,
  },
  submit: { paddingBottom: (size.row - size.touch) / 2 },
}));
