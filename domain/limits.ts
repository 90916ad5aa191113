export const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
/** In pixels. A larger image is scaled down before it is stored. */
export const MAX_IMAGE_EDGE = 2400;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_TICKETS_PER_EVENT = 100_000;
export const MAX_TICKETS_PER_ORDER = 10;
export const MAX_OPEN_ORDERS_PER_USER = 3;
export const MAX_FREE_TICKETS_PER_USER = 30;
export const MAX_AMOUNT_CENTS = 99_999_999;

export function formatSizeLimitMessage(maxBytes: number): string {
  return `The file is larger than the limit of ${maxBytes / MEGABYTE} MB.`;
}
