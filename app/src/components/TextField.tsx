import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {radius, theme} from '../theme';
import {FieldFrame, shownError, type FieldProps} from './FieldFrame';

type InputProps = Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'keyboardType' | 'onSubmitEditing'
>;

/** Latin capitals and digits, without Japanese conversion. */
export const CODE_INPUT: InputProps = {
  autoCapitalize: 'characters',
  keyboardType: Platform.select({
    ios: 'ascii-capable',
    android: 'visible-password',
  }),
};

export function TextField<Values>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & InputProps) {
  const {t} = useTranslation();
  const field = {form, name, label, hint};
  return (
    <FieldFrame {...field}>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={form.getFieldMeta<string>(name).value}
        onChangeText={text => form.setFieldValue(name, text)}
        error={shownError(field) !== undefined}
        readOnly={form.isSubmitting}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        style={styles.input}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: theme.fonts.titleLarge.fontSize},
  outline: {borderRadius: radius.md},
});
