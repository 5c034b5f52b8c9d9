import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../stores/account';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

export function StaffNotices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {nicknameWasReset, excludedFromRankings, supportNumber} = useUser();
  return (
    <>
      {nicknameWasReset && (
        <Notice message={t('home.staff.nicknameReset')}>
          <PillButton
            kind="secondary"
            label={t('home.staff.chooseNickname')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Notice>
      )}
      {excludedFromRankings && (
        <Notice message={t('home.staff.excluded', {supportNumber})} />
      )}
    </>
  );
}
