import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateClimbs1790000000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE climbs (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        plan_id uuid,
        revision integer NOT NULL,
        state text NOT NULL,
        started_at timestamptz NOT NULL,
        ended_at timestamptz,
        distance_m double precision NOT NULL,
        ascent_m double precision NOT NULL,
        pace_factor double precision NOT NULL,
        details jsonb NOT NULL,
        is_shared boolean NOT NULL,
        received_at timestamptz NOT NULL
      );
      CREATE INDEX climbs_user_id_ended_at_idx ON climbs (user_id, ended_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE climbs');
  }
}
