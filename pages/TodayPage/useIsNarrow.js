import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 360;

/** Whether a small screen or large text leaves no room for a card's full layout. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_FULL_LAYOUT_WIDTH;
}
