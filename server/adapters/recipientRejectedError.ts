/** The mail server or carrier permanently refused the recipient, so another attempt cannot succeed. */
export class RecipientRejectedError extends Error {}
