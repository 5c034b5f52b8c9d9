import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLargeText} from '../hooks/useLargeText';
import {colors, radius, space} from '../theme';
import {Icon, type IconName} from './Icon';

const TONES = {
  info: {icon: 'information', ink: colors.navy, fill: colors.row},
  success: {icon: 'check-circle', ink: colors.green, fill: colors.paleGreen},
  warning: {icon: 'alert', ink: colors.amber, fill: colors.paleAmber},
  error: {icon: 'alert-circle', ink: colors.red, fill: colors.paleRed},
} as const;

interface Props {
  /** Without a message nothing is drawn, so a task's `error` can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** The button that deals with it. */
  children?: ReactNode;
}

export function Notice({message, title, tone = 'info', icon, children}: Props) {
  const largeText = useLargeText();
  const isOutcome = tone === 'error' || tone === 'success';
  useAnnouncement(isOutcome ? message : undefined);
  if (!message) {
    return null;
  }
  const look = TONES[tone];
  return (
    <View
      role={isOutcome ? 'alert' : undefined}
      style={[
        styles.notice,
        {backgroundColor: look.fill, borderColor: look.ink},
      ]}>
      <View style={styles.line}>
        {!largeText && <Icon name={icon ?? look.icon} color={look.ink} />}
        <View style={styles.words}>
          {title !== undefined && <Text variant="titleSmall">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  line: {flexDirection: 'row', gap: space.sm},
  words: {flex: 1, gap: space.xs},
});
