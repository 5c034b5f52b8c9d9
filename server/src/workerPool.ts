import {Piscina} from 'piscina';

/** `filename` is `worker.ts` in a form that Node can load. */
export const createWorkerPool = (filename: string): Piscina =>
  new Piscina({filename, minThreads: 0, maxThreads: 2, idleTimeout: 30_000});
