import {SYNC_WINDOW_DAYS} from '@village-walk/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {NumberedPoints, Point} from '../../components/Point';
import {Screen} from '../../components/Screen';
import {useTask} from '../../hooks/useTask';
import type {FixableObstacle, HealthAccess} from '../../services/health/types';
import {useSync} from '../../stores/sync';
import {fixHealthAccess} from '../../tasks/healthAccess';
import {sync} from '../../tasks/sync';

const isFixable = (access: HealthAccess): access is FixableObstacle =>
  access !== 'ready' && access !== 'readFailed' && access !== 'unavailable';

function Remedy({obstacle}: {obstacle: FixableObstacle}) {
  const {t} = useTranslation();
  const {run, busy, error} = useTask(fixHealthAccess);
  return (
    <Card title={t('stepsHelp.remedy')}>
      <NumberedPoints
        texts={t(`stepsHelp.${obstacle}.steps`, {returnObjects: true})}
      />
      <Notice tone="error" message={error} />
      <PillButton
        label={t(`stepsHelp.${obstacle}.button`)}
        busy={busy}
        onPress={() => run(obstacle)}
      />
    </Card>
  );
}

export function StepsHelp() {
  const {t} = useTranslation();
  const {health: access, running} = useSync();

  // The cause shown is that of a fresh read.
  useEffect(() => {
    sync();
  }, []);

  return (
    <Screen title={t('stepsHelp.title')}>
      {access ? (
        <Notice
          tone={access === 'ready' ? 'success' : 'warning'}
          title={t(`stepsHelp.${access}.title`)}
          message={t(`stepsHelp.${access}.message`)}
        />
      ) : (
        <Loading />
      )}
      {access && isFixable(access) && <Remedy obstacle={access} />}
      {access !== 'unavailable' && (
        <>
          <PillButton
            kind="secondary"
            icon="refresh"
            label={t('stepsHelp.check')}
            busy={running}
            onPress={sync}
          />
          <Card title={t('stepsHelp.tips.title')}>
            <Point icon="cellphone" text={t('stepsHelp.tips.carry')} />
            <Point icon="watch" text={t('stepsHelp.tips.watch')} />
            <Point
              icon="calendar-sync"
              text={t('stepsHelp.tips.late', {days: SYNC_WINDOW_DAYS})}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
