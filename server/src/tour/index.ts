import type {Feature} from '../http/feature';

export const tour: Feature = {};
