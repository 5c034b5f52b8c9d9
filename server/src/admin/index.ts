import type {Feature} from '../http/feature';

export const admin: Feature = {};
