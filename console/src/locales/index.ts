import type {Language} from '@village-walk/core';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import reactAdminEn from 'ra-language-english';
import {mergeTranslations, resolveBrowserLocale} from 'react-admin';
import * as changes from './changes';
import * as common from './common';
import * as fairPlay from './fairPlay';
import * as programme from './programme';
import {reactAdminJa} from './reactAdminJa';
import * as reports from './reports';

const TEXTS = {
  en: {
    ...changes.en,
    ...common.en,
    ...fairPlay.en,
    ...programme.en,
    ...reports.en,
  },
  ja: {
    ...changes.ja,
    ...common.ja,
    ...fairPlay.ja,
    ...programme.ja,
    ...reports.ja,
  },
};

export const i18nProvider = polyglotI18nProvider(
  language =>
    language === 'ja'
      ? mergeTranslations(reactAdminEn, reactAdminJa)
      : reactAdminEn,
  resolveBrowserLocale() === 'en' ? 'en' : 'ja',
  [
    {locale: 'ja', name: '日本語'},
    {locale: 'en', name: 'English'},
  ],
  // Labels and the server's messages reach react-admin already worded.
  {allowMissing: true},
);

// react-admin draws the whole console afresh when the language changes.
export const currentLanguage = () => i18nProvider.getLocale() as Language;

export const texts = () => TEXTS[currentLanguage()];
