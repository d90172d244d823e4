import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { LessThan } from 'typeorm';

import type { Language } from '../../../web/common/language';
import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { composeCodeMail } from './composeCodeMail';
import { SignInCode } from './signInCode.entity';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

/** With a slow hash, trying all million codes against a leaked row outlasts the code. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

/** Behaves the same whether or not the address has an account. */
export async function sendSignInCode(context: Context, email: string, language: Language) {
  const mail = requireProvider(context.providers, 'mail');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const signInCode = {
    email,
    salt,
    codeHash: await hashCode(code, salt),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MIN),
    attemptCount: 0,
  };
  await context.dataSource.manager.upsert(SignInCode, signInCode, ['email']);
  await mail.sendMail({ to: email, ...composeCodeMail(code, CODE_LIFETIME_MIN, language) });
}

/** Uses up the code, or throws a 400 error that says why it is refused. */
export async function redeemSignInCode(
  { dataSource, clock }: Context,
  email: string,
  code: string,
) {
  const invalidCodeError = new HttpError(400, 'code_invalid', 'The code is not correct');

  // The attempt is counted before it is checked, so that concurrent guesses share one limit.
  const stored = await dataSource.transaction(async (manager) => {
    await manager.increment(SignInCode, { email }, 'attemptCount', 1);
    return manager.findOneBy(SignInCode, { email });
  });
  if (!stored) throw invalidCodeError;
  if (stored.expiresAt <= clock.now()) {
    throw new HttpError(400, 'code_expired', `A code is valid for ${CODE_LIFETIME_MIN} minutes`);
  }
  if (stored.attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `A code allows ${MAX_ATTEMPT_COUNT} attempts`;
    throw new HttpError(400, 'code_attempts_exceeded', message);
  }
  if (!timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) throw invalidCodeError;

  const { affected } = await dataSource.manager.delete(SignInCode, { email, salt: stored.salt });
  if (affected === 0) throw invalidCodeError;
}

/** An expired code is kept for an hour, so that a late attempt is told that it has expired. */
export async function deleteExpiredSignInCodes({ dataSource, clock }: Context): Promise<void> {
  await dataSource.manager.delete(SignInCode, { expiresAt: LessThan(subHours(clock.now(), 1)) });
}
