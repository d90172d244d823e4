import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { Climb } from '../climbs/climb.entity';

@Entity('notes')
@Index('notes_climb_id_idx', ['climbId'])
export class Note {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Climb, { name: 'notes_climb_id_fkey', onDelete: 'CASCADE' })
  climbId: string;

  @Column('text')
  text: string;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lon: number | null;

  @Column('timestamptz')
  at: Date;
}
