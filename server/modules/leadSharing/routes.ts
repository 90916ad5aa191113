import {leadRoutes} from '../../../domain/api/leads';
import {areSecretsEqual} from '../../crypto';
import type {Database} from '../../db/query';
import {handleRoute} from '../../http/handler';
import {markup} from '../../templates/markup';
import {renderMessagePage, renderPage} from '../../templates/page';
import {getVisibleEvent} from '../events/service';
import {signOptOutToken} from './notices';
import {getLeadSharing, saveLeadSharing} from './queries';

function handleOptOutRoute(
  route: (typeof leadRoutes)['getLeadOptOutPage' | 'submitLeadOptOut'],
  buildPage: (db: Database, eventId: string, userId: string) => string | Promise<string>,
) {
  return handleRoute(route, async ({context, params: {eventId, userId, token}, response}) => {
    if (areSecretsEqual(token, signOptOutToken(context.config, eventId, userId))) {
      response.send(await buildPage(context.db, eventId, userId));
    } else {
      const message = 'Open the link from the email again, or turn sharing off under your ticket in the app.';
      response.status(404).send(renderMessagePage({title: 'This link is incomplete', message}));
    }
  });
}

export const routes = [
  handleRoute(leadRoutes.getLeadSharing, ({context, user, params}) =>
    getLeadSharing(context.db, params.id, user.id),
  ),

  handleRoute(leadRoutes.saveLeadSharing, async ({context, user, params, body}) => {
    await getVisibleEvent(context, params.id, user.id);
    await saveLeadSharing(context.db, params.id, user.id, body.isSharing);
    return getLeadSharing(context.db, params.id, user.id);
  }),

  handleOptOutRoute(leadRoutes.getLeadOptOutPage, () =>
    renderPage({
      title: 'Sharing with sponsors',
      body: markup`<section><h1>Stop sharing with sponsors?</h1>
        <p>This event’s sponsors won’t get your name or email from a scan, and you’ll be taken off their lists in Turnout. Your ticket works as before.</p>
        <form method="post"><button class="button">Turn off sharing</button></form></section>`,
    }),
  ),

  handleOptOutRoute(leadRoutes.submitLeadOptOut, async (db, eventId, userId) => {
    await saveLeadSharing(db, eventId, userId, false);
    return renderMessagePage({
      title: 'Sharing is off',
      message: 'You can turn it back on under your ticket in the app.',
    });
  }),
];
