import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRecords1790000000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE track_points (
        climb_id uuid NOT NULL REFERENCES climbs ON DELETE CASCADE,
        t timestamptz NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        alt_m double precision,
        accuracy_m double precision NOT NULL,
        PRIMARY KEY (climb_id, t)
      );

      CREATE TABLE notes (
        id uuid PRIMARY KEY,
        climb_id uuid NOT NULL REFERENCES climbs ON DELETE CASCADE,
        text text NOT NULL,
        lat double precision,
        lon double precision,
        at timestamptz NOT NULL
      );
      CREATE INDEX notes_climb_id_idx ON notes (climb_id);

      CREATE TABLE media_items (
        id uuid PRIMARY KEY,
        climb_id uuid NOT NULL REFERENCES climbs ON DELETE CASCADE,
        user_id uuid NOT NULL,
        kind text NOT NULL,
        size_bytes integer NOT NULL,
        taken_at timestamptz NOT NULL,
        lat double precision,
        lon double precision,
        is_complete boolean NOT NULL,
        has_thumbnail boolean NOT NULL,
        signing_key text NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX media_items_climb_id_idx ON media_items (climb_id);

      CREATE TABLE trip_records (
        id uuid PRIMARY KEY REFERENCES climbs ON DELETE CASCADE,
        user_id uuid NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        visibility text NOT NULL,
        state text NOT NULL,
        published_at timestamptz,
        updated_at timestamptz NOT NULL,
        started_at timestamptz NOT NULL,
        ended_at timestamptz NOT NULL,
        distance_m double precision NOT NULL,
        ascent_m double precision NOT NULL,
        highest_m double precision,
        altitude_offset_m double precision NOT NULL,
        cover_media_id uuid,
        captions jsonb NOT NULL,
        passages jsonb NOT NULL
      );
      CREATE INDEX trip_records_user_id_idx ON trip_records (user_id, id);

      CREATE TABLE record_deletions (id uuid PRIMARY KEY REFERENCES climbs ON DELETE CASCADE);

      CREATE TABLE publications (
        id uuid PRIMARY KEY REFERENCES trip_records ON DELETE CASCADE,
        published_at timestamptz NOT NULL,
        search_text text NOT NULL,
        search_grams text[] NOT NULL,
        track json NOT NULL
      );
      CREATE INDEX publications_published_at_idx ON publications (published_at, id);
      CREATE INDEX publications_search_grams_idx ON publications USING gin (search_grams)
        WITH (fastupdate = off);

      CREATE TABLE footprints (
        z smallint NOT NULL,
        x integer NOT NULL,
        y integer NOT NULL,
        record_id uuid NOT NULL REFERENCES publications ON DELETE CASCADE,
        cells bytea NOT NULL,
        PRIMARY KEY (z, x, y, record_id)
      );
      CREATE INDEX footprints_record_id_idx ON footprints (record_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE footprints, publications, record_deletions, trip_records, media_items, notes,
        track_points
    `);
  }
}
