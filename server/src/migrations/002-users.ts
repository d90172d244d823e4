import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateUsers1790000000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text UNIQUE,
        auth_provider text NOT NULL,
        apple_subject text UNIQUE,
        apple_refresh_token text,
        display_name text NOT NULL DEFAULT '',
        notice_account_linked boolean NOT NULL DEFAULT false,
        weather_entitled_until timestamptz,
        ads_removed boolean NOT NULL DEFAULT false,
        share_enabled boolean NOT NULL DEFAULT false,
        share_changed_at timestamptz NOT NULL,
        share_interval_min smallint NOT NULL DEFAULT '5',
        share_token text NOT NULL UNIQUE,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_user_id_idx ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        email text PRIMARY KEY,
        salt bytea NOT NULL,
        code_hash bytea NOT NULL,
        expires_at timestamptz NOT NULL,
        attempt_count integer NOT NULL
      );

      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT '0',
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE rate_limits, sign_in_codes, sessions, users');
  }
}
