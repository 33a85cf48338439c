import type { EntitySchemaColumnOptions } from 'typeorm';

type Column = EntitySchemaColumnOptions;

export const uuid: Column = { type: 'uuid' };
export const text: Column = { type: 'text' };
export const flag: Column = { type: 'boolean' };
export const integer: Column = { type: 'integer' };
export const decimal: Column = { type: 'double precision' };
export const euros: Column = { type: 'numeric', precision: 20, scale: 2 };
export const day: Column = { type: 'date' };
export const json: Column = { type: 'jsonb' };

/** Read and written as the contract's ISO text. */
export const instant: Column = {
  type: 'timestamptz',
  transformer: { to: (value: unknown) => value, from: (value: Date | null) => value && value.toISOString() },
};

/** Orders a history, even among rows made in one instant. */
export const sequence: Column = { type: 'bigint', generated: 'increment' };

export const optional = (column: Column): Column => ({ ...column, nullable: true });
export const key = (column: Column): Column => ({ ...column, primary: true });

/** Deleting the user deletes the row. */
export const owner: Column = { ...uuid, foreignKey: { target: 'users', onDelete: 'CASCADE' } };

/** Ids come from the app, so each user has a space of their own for them. */
export const ownedId = { userId: key(owner), id: key(uuid) };

export interface Owned {
  userId: string;
}

export interface HistoryRow extends Owned {
  id: string;
  sequence: number;
}
