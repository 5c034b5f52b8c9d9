import type {Group} from '@village-walk/core';
import {Share} from 'react-native';
import {i18n} from '../locales';

export const shareText = (message: string): Promise<unknown> =>
  Share.share({message});

export const shareInvitation = ({name, joinCode}: Group): Promise<unknown> =>
  shareText(
    i18n.t('rankings.share.invitation', {
      app: i18n.t('common.appName'),
      name,
      joinCode,
    }),
  );
