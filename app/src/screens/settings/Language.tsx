import {LANGUAGES} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useSettings} from '../../stores/settings';
import {sizes, space} from '../../theme';

export function Language() {
  const {t} = useTranslation();
  const chosen = useSettings(settings => settings.language);
  return (
    <Screen title={t('settings.language.title')}>
      <Card role="radiogroup" aria-label={t('settings.language.title')}>
        {[null, ...LANGUAGES].map(language => (
          <Touchable
            key={language ?? 'device'}
            role="radio"
            aria-checked={language === chosen}
            onPress={() => useSettings.setState({language})}
            style={styles.choice}>
            <Icon
              name={language === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            />
            <Text variant="labelLarge" style={styles.name}>
              {language
                ? t('common.languageName', {lng: language})
                : t('settings.language.device')}
            </Text>
          </Touchable>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  name: {flex: 1},
});
