import type {Feature} from '../http/feature';

export const areas: Feature = {};
