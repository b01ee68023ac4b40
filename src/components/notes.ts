import { toast } from '@tamagui/toast';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { describeFailure } from '@/locales/failures';
import { onAccountEnd } from '@/stores/accountEnd';
import { t } from './strings';

interface NoteOptions {
  detail?: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Notes with an action, failures and plain notes each have one slot, where the newer replaces the older. */
export function showNote(text: string, { detail, failed, action }: NoteOptions = {}) {
  toast[failed ? 'error' : 'message'](text, {
    id: failed ? 'failure' : action ? 'action' : 'plain',
    description: detail,
    duration: action || failed ? 7000 : 3000,
    action: action && { label: action.label, onClick: () => action.onPress() },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility([text, detail, action?.label].filter(Boolean).join('. '));
  }
}

// An Undo must not outlive the account that it would write to.
onAccountEnd(() => void toast.dismiss('action'));

let offeredUndo: (() => void) | undefined;

export function showUndoNote(text: string, undo: () => void) {
  offeredUndo = undo;
  showNote(text, { action: { label: t('undo'), onPress: undo } });
}

/** Takes down the note of a change that failed, unless a later change has replaced it. */
export function withdrawUndoNote(undo: () => void) {
  if (offeredUndo === undo) toast.dismiss('action');
}

export function showFailure(error: unknown) {
  const { headline, detail } = describeFailure(error);
  showNote(headline, { detail, failed: true });
}

/** The height of the bars at the bottom of the screen in front, which notes stay above. */
export const useBottomBars = create(() => ({ tabBar: 0, footer: 0 }));
