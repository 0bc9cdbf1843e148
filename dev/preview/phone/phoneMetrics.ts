import type { ViewStyle } from 'react-native';

export const PHONE_WIDTH = 390;
export const PHONE_INSETS = { top: 47, right: 0, bottom: 28, left: 0 };
export const BEZEL_COLOR = '#000000';

export const BEZEL_STYLE: ViewStyle = {
  height: '100%',
  maxHeight: 844,
  overflow: 'hidden',
  borderRadius: 46,
  boxShadow: `0 0 0 8px ${BEZEL_COLOR}, 0 0 0 10px #475569`,
};
