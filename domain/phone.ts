import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** Returns `text` in E.164 when it is a valid number in international format, else null. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), {extract: false});
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
