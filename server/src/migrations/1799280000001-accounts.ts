import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799280000001 implements MigrationInterface {
  name = 'Accounts1799280000001';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid NOT NULL,
        email text NOT NULL,
        "createdAt" timestamptz NOT NULL,
        points integer NOT NULL,
        "alertLeadDays" integer NOT NULL,
        "timeZone" text NOT NULL,
        onboarded boolean NOT NULL,
        preferences jsonb NOT NULL,
        PRIMARY KEY (id)
      );
      CREATE UNIQUE INDEX users_by_email ON users (email);

      CREATE TABLE sessions (
        "tokenHash" text NOT NULL,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("tokenHash")
      );
      CREATE INDEX sessions_by_user ON sessions ("userId");
      CREATE INDEX sessions_by_expiry ON sessions ("expiresAt");

      CREATE TABLE sign_in_codes (
        "addressHash" text NOT NULL,
        "codeHash" text NOT NULL,
        tries integer NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("addressHash")
      );
      CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes ("expiresAt");

      CREATE TABLE social_sign_ins (
        "stateHash" text NOT NULL,
        provider text NOT NULL,
        nonce text NOT NULL,
        "codeVerifier" text NOT NULL,
        "secretHash" text NOT NULL,
        "codeHash" text,
        "userId" uuid REFERENCES users ON DELETE CASCADE,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("stateHash")
      );
      CREATE INDEX social_sign_ins_by_code ON social_sign_ins ("codeHash");
      CREATE INDEX social_sign_ins_by_user ON social_sign_ins ("userId");
      CREATE INDEX social_sign_ins_by_expiry ON social_sign_ins ("expiresAt");

      CREATE TABLE identities (
        issuer text NOT NULL,
        subject text NOT NULL,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (issuer, subject)
      );
      CREATE INDEX identities_by_user ON identities ("userId");

      CREATE TABLE export_links (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "codeHash" text NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId")
      );
      CREATE INDEX export_links_by_code ON export_links ("codeHash");

      CREATE TABLE replays (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "keyHash" text NOT NULL,
        reply text,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId", "keyHash")
      );
      CREATE INDEX replays_by_expiry ON replays ("expiresAt");

      CREATE TABLE rate_counters (
        "key" varchar(255) NOT NULL,
        points integer NOT NULL DEFAULT 0,
        expire bigint,
        PRIMARY KEY ("key")
      );
      CREATE INDEX rate_counters_by_expiry ON rate_counters (expire);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE rate_counters, replays, export_links, identities, social_sign_ins, sign_in_codes, sessions, users',
    );
  }
}
