import type {Feature} from '../http/feature';

export const events: Feature = {};
