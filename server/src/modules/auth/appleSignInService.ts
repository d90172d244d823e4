import { IsNull } from 'typeorm';

import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { MAX_DISPLAY_NAME_LENGTH } from '../account/accountSchemas';
import { User } from '../account/user.entity';
import { insertUser } from '../account/userService';
import type { AppleSignInRequest } from './authSchemas';

/** An address that Apple has verified opens the e-mail account with the same address. */
export async function findOrCreateAppleUser(
  context: Context,
  { fullName, ...credential }: AppleSignInRequest,
): Promise<User> {
  const identity = await requireProvider(context.providers, 'apple').verifyCredential(credential);
  if (!identity) {
    throw new HttpError(400, 'apple_credential_invalid', 'Apple did not confirm the credential');
  }

  const users = context.dataSource.getRepository(User);
  const appleSubject = identity.subject;
  const email = identity.verifiedEmail?.toLowerCase() ?? null;
  if (!(await users.existsBy({ appleSubject }))) {
    if (email) await users.update({ email, appleSubject: IsNull() }, { appleSubject });
    const isEmailTaken = email !== null && (await users.existsBy({ email }));
    const name = fullName?.trim() ?? '';
    await insertUser(context, {
      authProvider: 'apple',
      appleSubject,
      email: isEmailTaken ? null : email,
      displayName: name.length <= MAX_DISPLAY_NAME_LENGTH ? name : '',
    });
  }
  await users.update({ appleSubject }, { appleRefreshToken: identity.refreshToken });
  return users.findOneByOrFail({ appleSubject });
}
