import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { defineStyles, radius, space } from '@/styles';
import { Button, type ButtonKind } from './Button';
import { Overlay } from './Overlay';
import { t } from './strings';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog with content of its own. Mount it to show it. For a plain question use `ask`. */
export function Dialog({ title, message, onClose, children }: Props) {
  const styles = useStyles();
  return (
    <Overlay name={title} place="center" onClose={onClose}>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.words}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          {message ? <Text ink="muted">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
    </Overlay>
  );
}

interface Question<Value extends string> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; kind?: ButtonKind }[];
  /** The label of the last button, which declines. */
  cancelLabel?: string;
}

type Pending = Question<string> & { answer: (value: string | null) => void };

const useQuestions = create<{ queue: Pending[] }>(() => ({ queue: [] }));

/** Resolves to the chosen value, or to null when the user cancels. */
export function ask<const Value extends string>(question: Question<Value>): Promise<Value | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const pending: Pending = {
      ...question,
      answer(value) {
        useQuestions.setState(({ queue }) => ({ queue: queue.filter((other) => other !== pending) }));
        resolve(value as Value | null);
      },
    };
    useQuestions.setState(({ queue }) => ({ queue: [...queue, pending] }));
  });
}

export function DialogHost() {
  const question = useQuestions(({ queue }) => queue[0]);
  if (!question) return null;
  const { title, message, choices, cancelLabel = t('cancel'), answer } = question;
  return (
    <Dialog title={title} message={message} onClose={() => answer(null)}>
      {choices.map(({ value, label, kind }) => (
        <Button key={value} label={label} kind={kind} onPress={() => answer(value)} />
      ))}
      <Button label={cancelLabel} kind="secondary" onPress={() => answer(null)} />
    </Dialog>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, padding: 20 },
  words: { gap: space.sm, marginBottom: space.md },
}));
