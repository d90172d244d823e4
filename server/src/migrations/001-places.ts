import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePlaces1790000000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE places (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        reading text,
        english_name text,
        kind text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        elevation_m integer NOT NULL,
        search_text text NOT NULL
      );
      CREATE INDEX places_position_index ON places (lat, lon);
      CREATE INDEX places_elevation_index ON places (elevation_m, id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE places');
  }
}
