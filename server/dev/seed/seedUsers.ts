import { insertUser } from '../../src/modules/account/userService';
import type { DevContext } from '../devContext';

export const DEMO_USER = {
  id: '0d3e0000-0000-4000-8000-000000000001',
  email: 'demo@shirube.test',
  displayName: 'Aki',
};

/** Runs at every start of the dev server, so it must be idempotent. */
export async function seedUsers(context: DevContext): Promise<void> {
  await insertUser(context, { ...DEMO_USER, authProvider: 'email' });
}
