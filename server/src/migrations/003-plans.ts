import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePlans1790000000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE plans (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        title text NOT NULL,
        start_at timestamptz NOT NULL,
        planned_descent_at timestamptz NOT NULL,
        members jsonb NOT NULL,
        leader_phone text NOT NULL,
        leader_address text NOT NULL,
        gear text NOT NULL,
        escape_note text NOT NULL,
        source text NOT NULL,
        route json NOT NULL,
        itinerary jsonb NOT NULL,
        edited_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        notice_state text NOT NULL DEFAULT 'draft',
        notice_ref text,
        notice_refusal_reason text,
        filed_edited_at timestamptz,
        notice_revision integer NOT NULL DEFAULT 0,
        has_unconfirmed_filing boolean NOT NULL DEFAULT false,
        descended_at timestamptz
      );
      CREATE INDEX plans_user_id_idx ON plans (user_id);
      CREATE INDEX plans_unforwarded_descent_idx ON plans (descended_at)
        WHERE notice_state <> 'descended' AND descended_at IS NOT NULL;

      CREATE TABLE deleted_plans (
        user_id uuid REFERENCES users ON DELETE CASCADE,
        id uuid,
        PRIMARY KEY (user_id, id)
      );

      CREATE TABLE notice_accounts (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        account_id text NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE notice_accounts, deleted_plans, plans');
  }
}
