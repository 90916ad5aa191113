import {accountRoutes} from '../../../domain/api/accounts';
import {handleRoute, readBearerToken} from '../../http/handler';
import {renderMessagePage} from '../../templates/page';
import {revokeAuthSession} from './authSessions';
import {previewClaimLink, redeemClaimLink} from './claimLinks';
import {requestEmailSignIn, verifyEmailSignIn} from './emailSignIn';
import {updateUser} from './queries';

export const routes = [
  handleRoute(accountRoutes.requestEmailSignIn, ({context, body}) => requestEmailSignIn(context, body.email)),

  handleRoute(accountRoutes.verifyEmailSignIn, ({context, body}) => verifyEmailSignIn(context, body)),

  handleRoute(accountRoutes.getSignInPage, ({context, params, response}) => {
    response.send(
      renderMessagePage({
        title: 'Finish signing in',
        message:
          'Open the app on this device to continue. On another device, type the code from the email instead.',
        appUrl: `${context.config.appLinkPrefix}sign-in/${encodeURIComponent(params.linkToken)}`,
      }),
    );
  }),

  handleRoute(accountRoutes.deleteAuthSession, ({context, request}) =>
    revokeAuthSession(context, readBearerToken(request) ?? ''),
  ),

  handleRoute(accountRoutes.previewClaimLink, ({context, user, body}) =>
    previewClaimLink(context, user.id, body.claimToken),
  ),

  handleRoute(accountRoutes.redeemClaimLink, async ({context, user, body}) => ({
    linkPath: (await redeemClaimLink(context, user.id, body.claimToken)).linkPath,
  })),

  handleRoute(accountRoutes.getProfile, ({user}) => user),

  handleRoute(accountRoutes.updateProfile, ({context, user, body}) => updateUser(context.db, user.id, body)),
];
