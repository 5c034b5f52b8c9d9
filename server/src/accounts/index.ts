import type {Feature} from '../http/feature';

export const accounts: Feature = {};
