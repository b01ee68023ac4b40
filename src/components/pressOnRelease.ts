import type { PressableProps } from 'react-native';

/** A phone presses as the finger lifts, so it needs nothing more. */
export const pressOnRelease = (_props: Pick<PressableProps, 'onPress' | 'disabled'>): PressableProps | null =>
  null;
