// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

const closed = { isVisible: false, height: 0 };

export const useKeyboardState = <Selected>(select: (state: typeof closed) => Selected) => select(closed);
