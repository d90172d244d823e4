import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import type { Context } from '../../context';
import { instantSchema } from '../../http/fieldSchemas';
import { User } from '../account/user.entity';
import { isWeatherEntitled } from '../account/userService';
import { WeatherAccount } from '../weather/weatherAccount.entity';
import { Purchase } from './purchase.entity';

export const entitlementsSchema = z
  .object({
    adsRemoved: z.boolean(),
    weatherEntitled: z.boolean(),
    forecastPlanExpiresAt: instantSchema.nullable(),
    weatherAccount: z.object({ email: z.string(), expiresAt: instantSchema.nullable() }).nullable(),
    purchasableProductIds: z
      .array(z.enum(['adRemoval', 'forecastPlan']))
      .meta({ description: 'The products that this server can verify and supply' }),
  })
  .meta({ id: 'Entitlements' });

export type Entitlements = z.output<typeof entitlementsSchema>;

/** Derives the user's flags from the purchases and the weather account. Needs a transaction. */
export async function recomputeEntitlements(manager: EntityManager, userId: string): Promise<void> {
  // The update's snapshot is taken after the lock, so it sees a concurrent change's rows.
  await manager.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  await manager.query(
    `UPDATE users SET
       ads_removed = EXISTS (SELECT FROM purchases WHERE user_id = $1 AND product_id = 'adRemoval'),
       weather_entitled_until = GREATEST(
         (SELECT max(expires_at) FROM purchases WHERE user_id = $1 AND product_id = 'forecastPlan'),
         (SELECT expires_at FROM weather_accounts WHERE user_id = $1))
     WHERE id = $1`,
    [userId],
  );
}

function listPurchasableProductIds({ providers }: Context): Entitlements['purchasableProductIds'] {
  if (!providers.receipts) return [];
  return providers.weather ? ['adRemoval', 'forecastPlan'] : ['adRemoval'];
}

export async function getEntitlements(context: Context, userId: string): Promise<Entitlements> {
  const { manager } = context.dataSource;
  const [user, weatherAccount, forecastPlan] = await Promise.all([
    manager.findOneByOrFail(User, { id: userId }),
    manager.findOneBy(WeatherAccount, { userId }),
    manager.findOne(Purchase, {
      where: { userId, productId: 'forecastPlan' },
      order: { expiresAt: 'DESC' },
    }),
  ]);
  return {
    adsRemoved: user.adsRemoved,
    weatherEntitled: isWeatherEntitled(user, context.clock.now()),
    forecastPlanExpiresAt: forecastPlan?.expiresAt ?? null,
    weatherAccount,
    purchasableProductIds: listPurchasableProductIds(context),
  };
}
