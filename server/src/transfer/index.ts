import type {Feature} from '../http/feature';

export const transfer: Feature = {};
