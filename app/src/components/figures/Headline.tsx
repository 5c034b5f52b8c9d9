import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {colors, HEADING_MAX_SCALE} from '../../theme';

/** The one figure that a page is about. */
export function Headline({label, value}: {label: string; value: string}) {
  return (
    <View accessible>
      <Text style={styles.label}>{label}</Text>
      <Text
        variant="displayMedium"
        maxFontSizeMultiplier={HEADING_MAX_SCALE}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {textAlign: 'center', color: colors.secondaryText},
  value: {textAlign: 'center', color: colors.navy},
});
