import {View, type ViewStyle} from 'react-native';
import type {LinearGradientProps} from 'react-native-linear-gradient';

type Props = LinearGradientProps &
  Required<Pick<LinearGradientProps, 'start' | 'end'>>;

export default function LinearGradient({
  colors,
  start,
  end,
  style,
  ...props
}: Props) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const fill = {backgroundImage: `linear-gradient(${angle}rad, ${colors})`};
  return <View {...props} style={[style, fill as ViewStyle]} />;
}
