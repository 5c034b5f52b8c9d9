import type {Feature} from '../http/feature';

export const town: Feature = {};
