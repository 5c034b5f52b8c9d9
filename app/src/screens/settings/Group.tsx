import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useUser} from '../../stores/account';
import {JoinGroup} from './JoinGroup';
import {OwnGroup} from './OwnGroup';

export function Group() {
  const {t} = useTranslation();
  const {group} = useUser();
  return (
    <Screen title={t('settings.group.title')}>
      {group ? <OwnGroup group={group} /> : <JoinGroup />}
    </Screen>
  );
}
