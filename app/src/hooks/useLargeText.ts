import {useWindowDimensions} from 'react-native';

const ROOM_FOR_TWO_COLUMNS = 260;

/** True when text is so large for the window that columns should stack. */
export function useLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
