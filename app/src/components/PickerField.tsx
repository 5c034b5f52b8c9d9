import {Picker} from '@react-native-picker/picker';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  colors,
  fontFamily,
  HEADING_MAX_SCALE,
  radius,
  sizes,
  space,
  theme,
} from '../theme';
import {FieldFrame, shownError, type FieldProps} from './FieldFrame';

interface Props<Values> extends FieldProps<Values> {
  options: readonly {value: string; label: string}[];
  /** Where the list opens while nothing is chosen. */
  startIndex?: number;
}

/** The system's own picker. An empty value means that nothing is chosen yet. */
export function PickerField<Values>({
  options,
  startIndex = 0,
  ...field
}: Props<Values>) {
  const {t} = useTranslation();
  // The iOS wheel does not follow the system's text size by itself.
  const wheelFontSize =
    styles.item.fontSize *
    Math.min(useWindowDimensions().fontScale, HEADING_MAX_SCALE);
  const {form, name, label} = field;
  const {value, initialValue} = form.getFieldMeta<string>(name);
  const items = [...options];
  const isListed = options.some(option => option.value === value);
  if (initialValue === '' || !isListed) {
    items.splice(startIndex, 0, {value: '', label: t('common.choose')});
  }
  return (
    <FieldFrame {...field}>
      <View
        style={[styles.box, shownError(field) !== undefined && styles.invalid]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={isListed ? value : ''}
          onValueChange={chosen => form.setFieldValue(name, chosen)}
          dropdownIconColor={colors.navy}
          itemStyle={[styles.item, {fontSize: wheelFontSize}]}
          style={[styles.item, styles.picker]}>
          {items.map(item => (
            <Picker.Item key={item.value} {...item} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: {borderWidth: 2, borderColor: colors.red},
  picker: {
    minHeight: sizes.control,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
  item: {
    fontFamily: fontFamily.regular,
    fontSize: theme.fonts.bodyLarge.fontSize,
    color: colors.text,
  },
});
