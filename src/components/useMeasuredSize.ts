import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from 'src/domain/court/layout';

/** Returns a view's size, which is null until its first layout, and the onLayout handler that measures it. */
export function useMeasuredSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A scene that another one covers may be laid out with no size.
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
