import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { Publication } from '../records/publication.entity';

/** The cells of one tile that one public record's track enters. */
@Entity('footprints')
@Index('footprints_record_id_idx', ['recordId'])
export class Footprint {
  @PrimaryColumn('smallint')
  z: number;

  @PrimaryColumn('integer')
  x: number;

  @PrimaryColumn('integer')
  y: number;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Publication, { name: 'footprints_record_id_fkey', onDelete: 'CASCADE' })
  recordId: string;

  /** Row-major cell indexes, as big-endian 16-bit integers. */
  @Column('bytea')
  cells: Buffer;
}
