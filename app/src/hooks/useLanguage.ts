import type {Language} from '@village-walk/core';
import {useTranslation} from 'react-i18next';

export const useLanguage = () => useTranslation().i18n.language as Language;
