import {type Language, LANGUAGES} from '@village-walk/core';
import accepts from 'accepts';
import type {FastifyRequest} from 'fastify';

export const languageOf = (request: FastifyRequest): Language =>
  accepts(request.raw).languages([...LANGUAGES]) === 'en' ? 'en' : 'ja';
