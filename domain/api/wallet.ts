import {z} from 'zod';
import {PUBLIC_ACCESS, requireCredential} from './access';
import {defineRoute} from './route';
import {TICKET_HOLDER_ACCESS, type Ticket} from './tickets';

export const PASS_MEDIA_TYPE = 'application/vnd.apple.pkpass';

/** Wallet appends `/v1/…` to this path. */
export const WALLET_SERVICE_PATH = '/wallet';

export type TicketRevision = Pick<Ticket, 'id' | 'revision'>;

/** A transfer raises the revision, so each holder has a pass of their own. */
export function buildPassSerialNumber({id, revision}: TicketRevision): string {
  return `${id}-${revision}`;
}

const DEVICE_PATH =
  `${WALLET_SERVICE_PATH}/v1/devices/:deviceIdentifier/registrations/:passTypeIdentifier` as const;
const PASS_TOKEN_ACCESS = requireCredential('The pass’s token, as `Authorization: ApplePass <token>`');

const changedPassesSchema = z.object({serialNumbers: z.array(z.string()), lastUpdated: z.string()});
export type ChangedPasses = z.infer<typeof changedPassesSchema>;

export const walletRoutes = {
  getTicketPass: defineRoute({
    method: 'get',
    path: '/tickets/:id/pass',
    summary: 'Download the signed wallet pass of a ticket that the caller holds',
    access: TICKET_HOLDER_ACCESS,
    responseType: PASS_MEDIA_TYPE,
  }),
  getLinkedPass: defineRoute({
    method: 'get',
    path: '/passes/:ticketId/:token',
    summary: 'Download a wallet pass through the link in an email',
    access: requireCredential('The token in the link, valid until the ticket is transferred or voided'),
    responseType: PASS_MEDIA_TYPE,
  }),
  registerWalletDevice: defineRoute({
    method: 'post',
    path: `${DEVICE_PATH}/:serialNumber`,
    summary: 'Register a device for a pass’s updates; 201 when new, else 200',
    access: PASS_TOKEN_ACCESS,
    body: z.object({pushToken: z.string().regex(/^[\w-]{1,200}$/)}),
    responseType: 'text/plain',
  }),
  unregisterWalletDevice: defineRoute({
    method: 'delete',
    path: `${DEVICE_PATH}/:serialNumber`,
    summary: 'Stop a pass’s updates to a device',
    access: PASS_TOKEN_ACCESS,
    responseType: 'text/plain',
  }),
  listChangedPasses: defineRoute({
    method: 'get',
    path: DEVICE_PATH,
    summary: 'List a device’s passes that changed since a tag; 204 when there is none',
    access: requireCredential('The device library identifier, which only the device knows'),
    query: z.object({passesUpdatedSince: z.string().optional()}),
    response: changedPassesSchema,
  }),
  getLatestPass: defineRoute({
    method: 'get',
    path: `${WALLET_SERVICE_PATH}/v1/passes/:passTypeIdentifier/:serialNumber`,
    summary: 'Download the latest version of a pass; 304 when unchanged since `If-Modified-Since`',
    access: PASS_TOKEN_ACCESS,
    responseType: PASS_MEDIA_TYPE,
  }),
  logWalletErrors: defineRoute({
    method: 'post',
    path: `${WALLET_SERVICE_PATH}/v1/log`,
    summary: 'Record the errors that Wallet reports about this service',
    access: PUBLIC_ACCESS,
    body: z.object({logs: z.array(z.string())}),
    responseType: 'text/plain',
    rateLimit: {requestCount: 60, windowSeconds: 60},
  }),
};
