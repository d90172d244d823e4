import type { Context } from '../../src/context';
import { insertUser } from '../../src/modules/account/userService';
import { saveNoticeAccount } from '../../src/modules/notices/noticeAccountService';

export const DEMO_USER = {
  id: '0d3e0000-0000-4000-8000-000000000001',
  email: 'demo@shirube.test',
  displayName: 'Aki',
};

/** Idempotent. The user is linked to the fake notification system, so they can file at once. */
export async function seedDemoUser(context: Context): Promise<void> {
  await insertUser(context, { ...DEMO_USER, authProvider: 'email' });
  await saveNoticeAccount(context, { userId: DEMO_USER.id, accountId: DEMO_USER.email });
}
