import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSync} from '../../stores/sync';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

export function HealthBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const health = useSync(state => state.health);
  if (health === null || health === 'ready') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('home.banner.title')}
      message={t(`home.banner.${health}`)}>
      <PillButton
        label={t('home.banner.action')}
        onPress={() => navigation.navigate('StepsHelp')}
      />
    </Notice>
  );
}
