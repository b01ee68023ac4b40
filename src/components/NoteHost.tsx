import { toast, Toast, type ToastT } from '@tamagui/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, radius, size, space } from '@/styles';
import { Icon } from './Icon';
import { useBottomBars } from './notes';
import { Tap } from './Tap';
import { Text } from './Text';

/** Draws the notes. Only a note's action takes taps; the rest pass through to the screen. */
export function NoteHost() {
  const styles = useStyles();
  const { tabBar, footer } = useBottomBars();
  const inset = useSafeAreaInsets().bottom;
  return (
    <Toast>
      <View
        collapsable={false}
        aria-live="polite"
        style={[styles.host, { bottom: (tabBar || inset) + footer + space.md }]}
      >
        <Toast.List renderItem={(item) => <NoteCard note={item.toast} onClose={item.handleClose} />} />
      </View>
    </Toast>
  );
}

function NoteCard({ note, onClose }: { note: ToastT; onClose: () => void }) {
  const styles = useStyles();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => close(), note.delete ? 0 : note.duration);
    return () => clearTimeout(timer);
  }, [note]);

  const { action } = note;
  return (
    <View style={styles.note}>
      <View style={styles.ground} />
      <View style={styles.message}>
        {note.type === 'error' && <Icon glyph={CircleAlert} ink="onInverse" />}
        <View style={styles.words}>
          <Text variant="strong" ink="onInverse">
            {String(note.title)}
          </Text>
          {note.description ? (
            <Text variant="caption" ink="onInverse" numberOfLines={6}>
              {String(note.description)}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Tap
          style={styles.action}
          onPress={(event) => {
            if (!toast.getToasts().some(({ id }) => id === note.id)) return;
            toast.dismiss(note.id);
            action.onClick?.(event as never);
          }}
        >
          <Text variant="strong" ink="inverseAccent">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    pointerEvents: 'box-none',
  },
  ground: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: palette.inverse,
    pointerEvents: 'none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  words: { flex: 1 },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.lg },
}));
