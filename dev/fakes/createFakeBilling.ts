import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Billing, PurchaseResult } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';

const STORAGE_KEY = 'fakeBilling.receipts';

async function readReceipts(): Promise<string[]> {
  return z.array(z.string()).parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]'));
}

/**
 * A store that charges nothing. Only the dev server's verifier accepts its receipts. A pending
 * purchase counts as approved from the next `restore`.
 */
export function createFakeBilling(
  clock: Clock,
  getOutcome: () => PurchaseResult['status'] = () => 'purchased',
): Billing {
  return {
    async purchase(productId) {
      const status = getOutcome();
      if (status === 'cancelled' || status === 'failed') return { status };

      const receipt = `fake-receipt:${productId}:${Math.round(clock.now())}:${randomUUID()}`;
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...(await readReceipts()), receipt]));
      return status === 'purchased' ? { status, receipt } : { status };
    },
    restore: readReceipts,
  };
}
