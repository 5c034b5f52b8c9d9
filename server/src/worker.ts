import {compareSync, hashSync} from 'bcryptjs';

const BCRYPT_COST = 10;

export const hash = (secret: string): string => hashSync(secret, BCRYPT_COST);

export const matches = (task: {secret: string; hashed: string}): boolean =>
  compareSync(task.secret, task.hashed);
