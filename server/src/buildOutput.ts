import {join} from 'node:path';

// This file runs as part of the bundle in dist/server.
export const WORKER_FILE = join(__dirname, 'worker.js');
export const CONSOLE_FOLDER = join(__dirname, '../console');
export const PREVIEW_FOLDER = join(__dirname, '../preview');
