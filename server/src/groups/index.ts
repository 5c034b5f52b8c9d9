import type {Feature} from '../http/feature';

export const groups: Feature = {};
