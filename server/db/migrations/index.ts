import { INITIAL_SCHEMA } from './001-initial-schema';

/** Append-only. A database's `user_version` is the number of these that it has run. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
