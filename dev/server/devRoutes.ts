import express, {Router} from 'express';
import {z} from 'zod';
import {emailSchema, idSchema} from '../../domain/api/primitives';
import type {App} from '../../server/app';
import {parseInput} from '../../server/http/validation';
import {createAuthSession} from '../../server/modules/accounts/authSessions';
import {updateUser, upsertUserByEmail} from '../../server/modules/accounts/queries';
import {getOrganization} from '../../server/modules/organizations/queries';
import {setUpPayoutAccount} from '../../server/modules/payouts/accounts';
import {renderMessagePage} from '../../server/templates/page';
import {OAUTH_RETURN_PATH} from '../shared/previewSettings';
import type {AdjustableClock} from './adjustableClock';
import type {FakeProcessor} from './processor/FakeProcessor';
import type {SmtpInbox} from './smtpInbox';

interface DevRouteDependencies {
  app: App;
  clock: AdjustableClock;
  inbox: SmtpInbox;
  processor: FakeProcessor;
}

export function createDevRouter({app, clock, inbox, processor}: DevRouteDependencies): Router {
  const {context} = app;
  return Router()
    .use('/dev', express.json())
    .post('/dev/auth-sessions', async (request, response) => {
      const {email, name} = parseInput(
        z.object({email: emailSchema, name: z.string().optional()}),
        request.body,
      );
      const user = await upsertUserByEmail(context.db, email, clock.getCurrentTime());
      await updateUser(context.db, user.id, {name: user.name || name});
      response.json(await createAuthSession(context, user.id, 'email'));
    })
    .get('/dev/emails', async (request, response) => {
      response.json({
        items: await inbox.listEmails(parseInput(z.string().optional(), request.query.recipient)),
      });
    })
    .post('/dev/payout-accounts/:orgId', async (request, response) => {
      const orgId = parseInput(idSchema, request.params.orgId);
      await setUpPayoutAccount(context, orgId);
      await processor.activateProfile((await getOrganization(context.db, orgId)).payoutAccountId ?? '');
      response.json(await setUpPayoutAccount(context, orgId));
    })
    .post('/dev/clock', async (request, response) => {
      await clock.advanceSeconds(
        parseInput(z.object({advanceSeconds: z.number().min(0).max(1e9)}), request.body).advanceSeconds,
      );
      await app.enqueueDueJobs();
      response.json({currentTime: clock.getCurrentTime()});
    })
    .get('/dev/clock', (_request, response) => {
      response.json({currentTime: clock.getCurrentTime()});
    })
    .get('/dev/legal', (_request, response) => {
      response.send(
        renderMessagePage({
          title: 'Terms and privacy',
          message: 'In production these links open TERMS_URL and PRIVACY_URL.',
        }),
      );
    })
    .get(OAUTH_RETURN_PATH, (_request, response) => {
      response.send('<script>parent.postMessage({returnUrl: location.href}, "*")</script>');
    });
}
