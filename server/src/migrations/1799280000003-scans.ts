import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Scans1799280000003 implements MigrationInterface {
  name = 'Scans1799280000003';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE scan_slots (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        kind text NOT NULL,
        "day" date NOT NULL,
        "resetsAt" timestamptz NOT NULL,
        "heldUntil" timestamptz,
        PRIMARY KEY ("userId", id)
      );
      CREATE INDEX scan_slots_by_reset ON scan_slots ("resetsAt");

      CREATE TABLE photos (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        jpeg bytea NOT NULL,
        PRIMARY KEY ("userId", id)
      );

      CREATE TABLE receipts (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        sequence bigserial NOT NULL,
        "scannedAt" timestamptz NOT NULL,
        store text,
        "purchasedOn" date NOT NULL,
        "dateDoubt" text,
        currency text NOT NULL,
        total double precision,
        "addsUp" boolean,
        "addedBefore" boolean NOT NULL,
        "confirmedAt" timestamptz,
        lines jsonb NOT NULL,
        fingerprint text NOT NULL,
        PRIMARY KEY ("userId", id)
      );
      CREATE INDEX receipts_by_age ON receipts ("userId", sequence);
      CREATE INDEX receipts_by_fingerprint ON receipts ("userId", fingerprint);

      CREATE TABLE dish_scans (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        sequence bigserial NOT NULL,
        title text NOT NULL,
        components jsonb NOT NULL,
        score integer NOT NULL,
        "nutriScore" text NOT NULL,
        kcal integer NOT NULL,
        "proteinG" double precision NOT NULL,
        "carbsG" double precision NOT NULL,
        "fatG" double precision NOT NULL,
        tip text NOT NULL,
        "createdAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId", id)
      );
      CREATE INDEX dish_scans_by_age ON dish_scans ("userId", sequence);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE dish_scans, receipts, photos, scan_slots');
  }
}
