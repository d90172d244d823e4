import type { Stats } from 'node:fs';
import { stat } from 'node:fs/promises';

import { hasErrorCode } from './hasErrorCode';

export async function statIfExists(filePath: string): Promise<Stats | null> {
  try {
    return await stat(filePath);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}
