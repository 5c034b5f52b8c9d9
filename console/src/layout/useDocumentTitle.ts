import {useEffect} from 'react';
import {currentLanguage, texts} from '../locales';

export function useDocumentTitle(title: string) {
  useEffect(() => {
    document.title = `${title} | ${texts().common.consoleName}`;
    document.documentElement.lang = currentLanguage();
  }, [title]);
}
