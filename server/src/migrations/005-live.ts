import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateLive1790000000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE shared_climbs (
        climb_id uuid PRIMARY KEY REFERENCES climbs ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        revision integer NOT NULL,
        plan_id uuid,
        is_paused boolean NOT NULL,
        details jsonb NOT NULL,
        planned_descent_at timestamptz,
        original_descent_at timestamptz,
        position jsonb,
        position_at timestamptz,
        position_reported_at timestamptz,
        position_shared_since timestamptz
      );
      CREATE INDEX shared_climbs_user_id_idx ON shared_climbs (user_id);

      CREATE TABLE live_positions (
        climb_id uuid NOT NULL REFERENCES shared_climbs ON DELETE CASCADE,
        at timestamptz NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        is_after_gap boolean NOT NULL,
        PRIMARY KEY (climb_id, at)
      );

      CREATE TABLE shared_plans (
        plan_id uuid PRIMARY KEY REFERENCES plans ON DELETE CASCADE,
        details jsonb NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE shared_plans, live_positions, shared_climbs');
  }
}
