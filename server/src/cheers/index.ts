import type {Feature} from '../http/feature';

export const cheers: Feature = {};
