import {notificationRoutes} from '../../../domain/api/notifications';
import {buildRoutePath} from '../../../domain/api/route';
import type {ServerConfig} from '../../config';
import type {AppContext} from '../../context';
import {areSecretsEqual, deriveSecret, hashText} from '../../crypto';
import {handleRoute} from '../../http/handler';
import {markup} from '../../templates/markup';
import {renderMessagePage, renderPage} from '../../templates/page';
import {findOrganizationName, setEmailPreference} from './preferenceQueries';

function signToken(config: ServerConfig, orgId: string, emailHash: string): string {
  return `${emailHash}.${deriveSecret(config, 'unsubscribe', `${orgId}.${emailHash}`)}`;
}

export function buildUnsubscribeUrl(config: ServerConfig, orgId: string, email: string): string {
  const token = signToken(config, orgId, hashText(email).toString('base64url'));
  return config.publicUrl + buildRoutePath(notificationRoutes.unsubscribeEmail, {params: {orgId, token}});
}

interface Subscription {
  orgId: string;
  organizationName: string;
  emailHash: Buffer;
}

function handlePageRoute(
  route: (typeof notificationRoutes)['getUnsubscribePage' | 'unsubscribeEmail'],
  buildPage: (subscription: Subscription, context: AppContext) => string | Promise<string>,
) {
  return handleRoute(route, async ({context, params: {orgId, token}, response}) => {
    const [emailHash = ''] = token.split('.');
    const organizationName =
      areSecretsEqual(token, signToken(context.config, orgId, emailHash)) &&
      (await findOrganizationName(context.db, orgId));
    if (organizationName) {
      response.send(
        await buildPage({orgId, organizationName, emailHash: Buffer.from(emailHash, 'base64url')}, context),
      );
    } else {
      const message =
        'Open the link from the email again, or turn these emails off in the app under Profile.';
      response.status(404).send(renderMessagePage({title: 'This link is incomplete', message}));
    }
  });
}

export const unsubscribeRoutes = [
  handlePageRoute(notificationRoutes.getUnsubscribePage, ({organizationName}) =>
    renderPage({
      title: 'Unsubscribe',
      body: markup`<section><h1>Stop these emails?</h1>
          <p><strong>${organizationName}</strong> will no longer email you announcements. You’ll still get your tickets and receipts.</p>
          <form method="post"><button class="button">Unsubscribe</button></form></section>`,
    }),
  ),

  handlePageRoute(
    notificationRoutes.unsubscribeEmail,
    async ({orgId, organizationName, emailHash}, {db, config}) => {
      await setEmailPreference(db, orgId, emailHash, false);
      return renderMessagePage({
        title: 'You’re unsubscribed',
        message: `${organizationName} will no longer email you announcements. You can turn them back on in the app.`,
        appUrl: `${config.appLinkPrefix}notification-settings`,
      });
    },
  ),
];
