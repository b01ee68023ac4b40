import { memo, useCallback, useLayoutEffect, useRef, type ComponentType } from 'react';

/** Like `memo`, but a new `onPress` alone does not redraw the control. Screens pass a new one at each render. */
export function memoControl<Props extends { onPress: () => void }>(Control: ComponentType<Props>) {
  const Memoised = memo(Control) as ComponentType<Props>;
  return function SteadyControl(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current(), []);
    return <Memoised {...props} onPress={onPress} />;
  };
}
