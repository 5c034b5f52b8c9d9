import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors, sizes} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: screen readers skip it, so words nearby must carry its meaning. */
export function Icon({name, size = sizes.icon, color = colors.navy}: Props) {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
