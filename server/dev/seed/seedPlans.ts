import { saveNoticeAccount } from '../../src/modules/notices/noticeAccountService';
import type { DevContext } from '../devContext';
import { DEMO_USER } from './seedUsers';

/** Links the demo user to the fake notification system, so that their plans can be filed at once. */
export function seedPlans(context: DevContext): Promise<void> {
  return saveNoticeAccount(context, { userId: DEMO_USER.id, accountId: DEMO_USER.email });
}
