import { z } from 'zod';

export const MAX_MEMBER_AGE = 120;

const MAX_EMAIL_LENGTH = 254;
const PHONE_NUMBER_PATTERN = /^\+?[\d() -]{1,24}$/;
const PHONE_DIGIT_COUNT = { min: 10, max: 15 };

/** A Japanese keyboard gives a long vowel mark, a minus sign or a dash for a hyphen. */
const HYPHEN_VARIANT_PATTERN = /[\u30FC\u2212\u2010-\u2015]/g;

/** Converts full-width digits, letters and signs to ASCII, and trims. */
export function normalizeContactInput(text: string): string {
  return text.normalize('NFKC').replace(HYPHEN_VARIANT_PATTERN, '-').trim();
}

/** These predicates take normalized text. */
export function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    PHONE_NUMBER_PATTERN.test(text) &&
    digitCount >= PHONE_DIGIT_COUNT.min &&
    digitCount <= PHONE_DIGIT_COUNT.max
  );
}

/** Follows the HTML rule, which admits the consecutive dots of older Japanese mobile addresses. */
export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && z.regexes.html5Email.test(text);
}

export function isEmergencyContact(text: string): boolean {
  return isPhoneNumber(text) || isEmailAddress(text);
}

export function isAge(text: string): boolean {
  return /^\d{1,3}$/.test(text) && Number(text) <= MAX_MEMBER_AGE;
}
