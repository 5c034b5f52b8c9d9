import type {TourStop} from '@village-walk/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {serverAddress} from '../../services/serverAddress';
import {useLastSync} from '../../stores/sync';
import {colors, HEADING_MAX_SCALE, sizes} from '../../theme';
import {Icon} from '../Icon';

/** A name card, which the photo covers once there is one to show. */
export function StopPhoto({stop, width}: {stop: TourStop; width: number}) {
  const {t} = useTranslation();
  // A photo that failed is tried again once a sync shows that the server is back.
  const syncedAt = useLastSync().at;
  const [failedAt, setFailedAt] = useState<typeof syncedAt>();
  return (
    <View style={[styles.card, {width}]}>
      <Icon
        name="image-filter-hdr"
        size={sizes.control}
        color={colors.ground[1]}
      />
      <Text
        aria-hidden
        variant="headlineSmall"
        maxFontSizeMultiplier={HEADING_MAX_SCALE}
        style={styles.name}>
        {stop.prefectureName}
      </Text>
      {stop.photoUrl !== null && failedAt !== syncedAt && (
        <Image
          accessible
          aria-label={t('tour.photo', {name: stop.prefectureName})}
          source={{uri: serverAddress + stop.photoUrl, cache: 'force-cache'}}
          onError={() => setFailedAt(syncedAt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
  name: {color: colors.onNavy},
});
