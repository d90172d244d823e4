import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePurchases1790000000007 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE purchases (
        transaction_id text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        product_id text NOT NULL,
        expires_at timestamptz
      );
      CREATE INDEX purchases_user_id_idx ON purchases (user_id);

      CREATE TABLE weather_accounts (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        member_id text NOT NULL UNIQUE,
        email text NOT NULL,
        expires_at timestamptz,
        checked_at timestamptz NOT NULL
      );

      CREATE TABLE forecasts (
        place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
        fetched_at timestamptz NOT NULL,
        reply jsonb
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE forecasts, weather_accounts, purchases');
  }
}
