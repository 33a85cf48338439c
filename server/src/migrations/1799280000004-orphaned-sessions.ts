import type { MigrationInterface, QueryRunner } from 'typeorm';

export class OrphanedSessions1799280000004 implements MigrationInterface {
  name = 'OrphanedSessions1799280000004';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE TABLE orphaned_sessions ("tokenHash" text NOT NULL, PRIMARY KEY ("tokenHash"))',
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE orphaned_sessions');
  }
}
