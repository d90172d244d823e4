import { randomUUID } from 'node:crypto';

import { buildPlanUpload } from './builders/buildPlanUpload';
import type { SignedInUser } from './createSignedInUser';

/** Links a notification account and files a plan, by default from 06:00 to 16:00. */
export async function filePlan(user: SignedInUser, overrides = {}) {
  const id = randomUUID();
  await user.http
    .put('/notice-account')
    .send({ email: user.email, password: 'secret' })
    .expect(204);
  await user.http.put(`/plans/${id}`).send(buildPlanUpload(overrides)).expect(200);
  const { body } = await user.http.post(`/plans/${id}/notice`).expect(200);
  return { id, noticeRef: body.noticeRef };
}
