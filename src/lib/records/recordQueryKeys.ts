import type { Transaction } from '../../db/database';
import type { Core } from '../runtime/core';
import { invalidateAfterCommit } from '../runtime/invalidateAfterCommit';

export const recordQueryKeys = {
  /** Everything that depends on the records, media and notes stored on the phone. */
  stored: ['records', 'stored'],
  ownList: ['records', 'stored', 'list'],
  view: (recordId: string) => ['records', 'stored', 'view', recordId],
  editable: (recordId: string) => ['records', 'stored', 'editable', recordId],
  attachments: (climbId: string) => ['records', 'stored', 'attachments', climbId],
  uploadBatch: ['records', 'stored', 'uploadBatch'],
  sync: ['records', 'sync'],
  public: ['records', 'public'],
  publicSearch: (query: string) => ['records', 'public', query],
};

export function invalidateRecords(
  { queryClient }: Core,
  transaction: Transaction,
  queryKey: string[] = recordQueryKeys.stored,
): void {
  invalidateAfterCommit(queryClient, transaction, queryKey);
}
