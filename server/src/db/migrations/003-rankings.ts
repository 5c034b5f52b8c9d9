import type {Migration} from '../columns';

export const rankings: Migration = async () => {};
