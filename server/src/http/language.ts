import {type Language, LANGUAGES} from '@village-walk/core';
import type {FastifyRequest} from 'fastify';

export const languageOf = (request: FastifyRequest): Language =>
  request.accepts().languages([...LANGUAGES]) === 'en' ? 'en' : 'ja';
