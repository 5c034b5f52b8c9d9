import type {Feature} from '../http/feature';

export const rankings: Feature = {};
