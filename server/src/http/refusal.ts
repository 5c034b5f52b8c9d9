import type {Language, Localised, RefusalBody} from '@village-walk/core';

/** Thrown to answer 4xx with `{code, message}` in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Localised,
    readonly headers: {'retry-after'?: number} = {},
  ) {
    super(wording.en);
  }

  body(language: Language): RefusalBody {
    return {code: this.code, message: this.wording[language]};
  }
}

export const notFound = () =>
  new Refusal(404, 'not_found', {
    ja: '見つかりません。削除された可能性があります。',
    en: 'Not found. It may have been removed.',
  });
