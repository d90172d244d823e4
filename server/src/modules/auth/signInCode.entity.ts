import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The one valid code of an address. A new request replaces it. */
@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('text')
  email: string;

  @Column('bytea')
  salt: Buffer;

  @Column('bytea')
  codeHash: Buffer;

  @Column('timestamptz')
  expiresAt: Date;

  @Column('integer')
  attemptCount: number;
}
