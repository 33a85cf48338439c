// An account has no limit in bytes, and one record can fill a request's 256 KB.

export const ROWS_AT_ONCE = 32;
/** Once this many characters of JSON are read, they are sent before any more are. */
export const TEXT_AT_ONCE = 4_000_000;

/** The text of a reply that may be too large to hold whole. */
export type JsonPieces = AsyncGenerator<string>;
