import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar, Text} from 'react-native-paper';
import {useTask} from '../../hooks/useTask';
import {useCheers} from '../../stores/cheers';
import {sendCheer} from '../../tasks/cheers';
import {colors, radius, sizes, space} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export function CheerButton({
  entityId,
  name,
}: {
  entityId: string;
  name: string;
}) {
  const {t} = useTranslation();
  const isSent = useCheers(({cheers}) => cheers?.sentToday.includes(entityId));
  const {run, busy, error, clearError} = useTask(sendCheer);
  return (
    <>
      <Touchable
        aria-label={t(
          isSent ? 'rankings.cheer.sentTo' : 'rankings.cheer.sendTo',
          {name},
        )}
        disabled={isSent || busy}
        onPress={() => run(entityId)}
        style={[styles.button, (isSent || busy) && styles.spent]}>
        <Icon name={isSent ? 'check' : 'hand-clap'} color={colors.text} />
        <Text variant="labelMedium">
          {t(isSent ? 'rankings.cheer.sent' : 'rankings.cheer.send')}
        </Text>
      </Touchable>
      {error && (
        <Portal>
          <Snackbar
            visible
            onDismiss={clearError}
            action={{label: t('common.close')}}>
            {error}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.orange,
  },
  spent: {backgroundColor: colors.paleAmber},
});
