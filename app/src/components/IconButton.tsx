import {StyleSheet} from 'react-native';
import {colors, sizes} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, disabled}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon
        name={icon}
        size={sizes.buttonIcon}
        color={disabled ? colors.tabBar : colors.navy}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
