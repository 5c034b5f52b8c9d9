import {useTranslation} from 'react-i18next';
import {useTask} from '../../hooks/useTask';
import {startLap} from '../../tasks/tour';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

export function StartLapButton({lap}: {lap: number}) {
  const {t} = useTranslation();
  const {run, busy, error} = useTask(startLap);
  return (
    <>
      <PillButton
        icon="walk"
        label={lap === 1 ? t('tour.start') : t('tour.startLap', {lap})}
        busy={busy}
        onPress={() => run(lap)}
      />
      <Notice tone="error" message={error} />
    </>
  );
}
