import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from "react";

type Part<Props> = (props: Props) => ReactElement;

/**
 * Like `memo`, but a new `onPress` alone draws nothing again, and a press calls the newest one.
 * A form makes new handlers at each key typed, which would otherwise draw all its controls again.
 */
export function memoPressable<Props extends { onPress?: () => unknown }>(part: Part<Props>): Part<Props> {
  const Memoised = memo(part) as unknown as Part<Props>;
  return function WithNewestPress(props) {
    const newest = useRef(props.onPress);
    useLayoutEffect(() => {
      newest.current = props.onPress;
    });
    const press = useCallback(() => newest.current?.(), []);
    return <Memoised {...props} onPress={props.onPress && press} />;
  };
}
