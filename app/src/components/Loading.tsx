import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../theme';

export function Loading() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.navy}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: space.xl},
});
