import {z} from 'zod';
import {AUTHENTICATED_ACCESS, PUBLIC_ACCESS, requireCredential} from './access';
import {SIGN_IN_RATE_LIMIT} from './accounts';
import {createTextSchema} from './primitives';
import {defineRoute} from './route';

export const ACCOUNT_DELETION_NOTICE =
  'This permanently removes your name, contact details, tickets, answers, schedule and submissions. Organizers keep a record of your payments without your name. Paid tickets are not refunded.';

const deletionFormSchema = z.object({email: createTextSchema(254), code: createTextSchema(20).optional()});
export type DeletionForm = z.infer<typeof deletionFormSchema>;

export const accountDeletionRoutes = {
  checkAccountDeletion: defineRoute({
    method: 'get',
    path: '/me/deletion-check',
    summary: 'Get the reason, if any, why the caller’s account cannot be deleted yet',
    access: AUTHENTICATED_ACCESS,
    response: z.object({blockingReason: z.string().nullable()}),
  }),
  deleteAccount: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the caller’s account, keeping anonymous financial records',
    access: AUTHENTICATED_ACCESS,
  }),
  getAccountDeletionPage: defineRoute({
    method: 'get',
    path: '/delete-account',
    summary: 'Show the page for deleting an account without the app',
    access: PUBLIC_ACCESS,
    responseType: 'text/html',
  }),
  submitAccountDeletionPage: defineRoute({
    method: 'post',
    path: '/delete-account',
    summary: 'Email a code or, given the code, delete the account',
    access: requireCredential('The emailed sign-in code'),
    body: deletionFormSchema,
    bodyEncoding: 'form',
    responseType: 'text/html',
    rateLimit: SIGN_IN_RATE_LIMIT,
  }),
};
