import type {ColumnDefinitionBuilder, Kysely} from 'kysely';
import type {Engine} from './connect';

/** SQLite has no boolean, so both engines store an integer. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Milliseconds since 1970, in a `bigint` column. */
export type Instant = number;

export type Migration = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

type Column = ColumnDefinitionBuilder;

export const required = (column: Column) => column.notNull();
export const unique = (column: Column) => column.notNull().unique();
export const primary = (column: Column) => column.notNull().primaryKey();
export const zeroByDefault = (column: Column) => column.notNull().defaultTo(0);

/** An integer key that is never given out twice. */
export const serial = (engine: Engine) => (column: Column) =>
  engine === 'sqlite'
    ? column.primaryKey().autoIncrement()
    : column.primaryKey().generatedByDefaultAsIdentity();

/** The row goes when the account does. */
export const ofWalker = (column: Column) =>
  column.notNull().references('walkers.id').onDelete('cascade');
