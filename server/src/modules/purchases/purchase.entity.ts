import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import type { VerifiedPurchase } from '../../providers/receipts/receiptVerifier';
import { User } from '../account/user.entity';

/** A purchase that the receipt verifier has accepted. */
@Entity('purchases')
export class Purchase {
  @PrimaryColumn('text')
  transactionId: string;

  @Column('uuid')
  @Index('purchases_user_id_idx')
  @ForeignKey(() => User, { name: 'purchases_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  productId: VerifiedPurchase['productId'];

  /** Null for a purchase that never expires. */
  @Column('timestamptz', { nullable: true })
  expiresAt: Date | null;
}
