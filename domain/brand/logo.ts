import {colors} from './colors';

/** Paths in a 72 × 72 view box. */
export const LOGO_TICKET_PATH =
  'M18 22h36a3 3 0 0 1 3 3v5.5a5.5 5.5 0 0 0 0 11V47a3 3 0 0 1-3 3H18a3 3 0 0 1-3-3v-5.5a5.5 5.5 0 0 0 0-11V25a3 3 0 0 1 3-3z';
export const LOGO_HEART_PATH = 'M36 44l-6.8-6.6a4.7 4.7 0 1 1 6.8-6.4a4.7 4.7 0 1 1 6.8 6.4z';

export function buildLogoSvg(cornerRadius = 20): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72">
    <rect width="72" height="72" rx="${cornerRadius}" fill="${colors.primary}"/>
    <path d="${LOGO_TICKET_PATH}" fill="${colors.white}"/>
    <path d="${LOGO_HEART_PATH}" fill="${colors.textAccent}"/>
  </svg>`;
}
