import {useLayoutEffect, useRef, type RefObject} from 'react';

/** Returns a ref to the last committed `value`, for callbacks that must keep their identity. */
export function useLatestRef<Value>(value: Value): Readonly<RefObject<Value>> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
