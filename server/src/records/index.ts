import type {Feature} from '../http/feature';

export const records: Feature = {};
