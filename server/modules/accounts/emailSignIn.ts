import {
  accountRoutes,
  SIGN_IN_CODE_LENGTH,
  type AuthSession,
  type EmailVerification,
} from '../../../domain/api/accounts';
import {buildRoutePath} from '../../../domain/api/route';
import {normalizeCode} from '../../../domain/codes';
import {addSeconds} from '../../../domain/time';
import type {AppContext} from '../../context';
import {deriveSecret, generateCode, generateToken, hashText} from '../../crypto';
import {runInTransaction} from '../../db/transaction';
import {ValidationError} from '../../http/errors';
import {consumeRateLimit} from '../../http/rateLimit';
import type {EmailMessage} from '../../templates/email';
import {enqueueEmails} from '../outbox/service';
import {createAuthSession} from './authSessions';
import {attemptChallengeCode, consumeChallenge, insertChallenge, upsertUserByEmail} from './queries';

const CHALLENGE_SECONDS = 15 * 60;
const MAX_CODE_ATTEMPTS = 5;
const REQUEST_RATE_LIMIT = {requestCount: 6, windowSeconds: CHALLENGE_SECONDS};
/** Bounds guessing across fresh challenges. The link is never limited, so this cannot lock anyone out. */
const CODE_RATE_LIMIT = {requestCount: 40, windowSeconds: 24 * 60 * 60};
const EXPIRY_FOOTNOTE = {
  type: 'footnote',
  text: `It works once, for ${CHALLENGE_SECONDS / 60} minutes. If you didn’t ask for it, you can ignore this email.`,
} as const;

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
function hashCode({config}: AppContext, email: string, code: string): string {
  return deriveSecret(config, 'sign-in-code', `${email} ${code}`);
}

export type CodeEmail = Pick<EmailMessage, 'subject' | 'heading' | 'blocks'>;

function buildSignInEmail(code: string, linkUrl: string): CodeEmail {
  return {
    subject: `${code} is your Turnout sign-in code`,
    heading: 'Sign in to Turnout',
    blocks: [
      {type: 'paragraph', text: 'Type this code in the app, or tap the button on your phone.'},
      {type: 'code', code},
      {type: 'button', label: 'Sign in', url: linkUrl},
    ],
  };
}

export async function requestEmailSignIn(
  context: AppContext,
  email: string,
  buildEmail = buildSignInEmail,
): Promise<{expiresAt: string}> {
  await consumeRateLimit(context, `sign-in-request ${email}`, REQUEST_RATE_LIMIT);
  const code = generateCode(SIGN_IN_CODE_LENGTH, '0123456789');
  const linkToken = generateToken();
  const linkUrl =
    context.config.publicUrl + buildRoutePath(accountRoutes.getSignInPage, {params: {linkToken}});
  const expiresAt = addSeconds(context.clock.getCurrentTime(), CHALLENGE_SECONDS);
  const message = buildEmail(code, linkUrl);
  await runInTransaction(context, async transaction => {
    await insertChallenge(transaction.db, {
      email,
      linkTokenHash: hashText(linkToken),
      codeHash: hashCode(context, email, code),
      expiresAt,
    });
    await enqueueEmails(
      transaction,
      [{...message, to: email, blocks: [...message.blocks, EXPIRY_FOOTNOTE]}],
      {
        priority: 'urgent',
        retrySeconds: CHALLENGE_SECONDS,
      },
    );
  });
  return {expiresAt: expiresAt.toISOString()};
}

async function findChallengeKey(
  context: AppContext,
  verification: EmailVerification,
): Promise<Buffer | undefined> {
  if ('linkToken' in verification) {
    return hashText(verification.linkToken);
  }
  const {email, code} = verification;
  await consumeRateLimit(context, `sign-in-code ${email}`, CODE_RATE_LIMIT);
  return attemptChallengeCode(
    context.db,
    email,
    hashCode(context, email, normalizeCode(code)),
    MAX_CODE_ATTEMPTS,
  );
}

export async function verifyEmailSignIn(
  context: AppContext,
  verification: EmailVerification,
): Promise<AuthSession> {
  // Outside the transaction, so that a wrong attempt stays counted.
  const challengeKey = await findChallengeKey(context, verification);
  return runInTransaction(context, async transaction => {
    const now = context.clock.getCurrentTime();
    const email = challengeKey && (await consumeChallenge(transaction.db, challengeKey, now));
    if (!email) {
      throw new ValidationError(
        'linkToken' in verification
          ? {linkToken: 'That sign-in link has expired or was already used. Ask for a new one.'}
          : {code: 'That code is wrong or has expired. Check it, or ask for a new one.'},
        'invalid_sign_in',
      );
    }
    const user = await upsertUserByEmail(transaction.db, email, now);
    return createAuthSession(transaction, user.id, 'email');
  });
}
