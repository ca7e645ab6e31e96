import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface LayoutSize {
  width: number;
  height: number;
}

/** The size of the view that receives the returned `onLayout`; zero until it is measured. */
export function useLayoutSize(): [
  LayoutSize,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<LayoutSize>({width: 0, height: 0});
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    setSize(previous =>
      previous.width === width && previous.height === height
        ? previous
        : {width, height},
    );
  }, []);
  return [size, onLayout];
}
