import { EntitySchema } from 'typeorm';
import { instant, integer, key, optional, owner, text, type Owned } from './columns';

/** The first success of a POST that carried an Idempotency-Key. The reply is JSON, or null for a 204. */
export const Replays = new EntitySchema<Owned & { keyHash: string; reply: string | null; expiresAt: string }>(
  {
    name: 'replays',
    columns: { userId: key(owner), keyHash: key(text), reply: optional(text), expiresAt: instant },
    indices: [{ name: 'replays_by_expiry', columns: ['expiresAt'] }],
  },
);

/** In the shape that rate-limiter-flexible expects. */
export const RateCounters = new EntitySchema<{ key: string; points: number; expire: number | null }>({
  name: 'rate_counters',
  columns: {
    key: key({ type: 'varchar', length: 255 }),
    points: { ...integer, default: 0 },
    expire: optional({ type: 'bigint' }),
  },
  indices: [{ name: 'rate_counters_by_expiry', columns: ['expire'] }],
});
