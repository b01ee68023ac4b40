import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { space, usePalette } from '@/styles';

interface Props {
  name: string;
  place: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app and holds a panel above it and clear of the keyboard. */
export function Overlay({ name, place, onClose, children }: Props) {
  const { scrim } = usePalette();
  const { top } = useSafeAreaInsets();
  const content = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, styles[place], { paddingTop: top + space.xl }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
  // iOS refuses to present a modal while another is leaving, as when a menu leads to a dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
});
