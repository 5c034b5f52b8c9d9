import type {Language} from '@village-walk/core';

export const deviceLanguage = (): Language =>
  new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja')
    ? 'ja'
    : 'en';
