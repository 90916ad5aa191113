import {identityProviderNameSchema} from '../../../domain/api/accounts';
import {oauthRoutes} from '../../../domain/api/oauth';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {completeAuthorization, redeemAuthorizationCode, startAuthorization} from './oauthSignIn';

export const oauthSignInRoutes = [
  handleRoute(oauthRoutes.startAuthorization, async ({context, params, query, response}) => {
    const providerName = requireFound(identityProviderNameSchema.safeParse(params.provider).data);
    response.redirect(await startAuthorization(context, providerName, query));
  }),

  handleRoute(oauthRoutes.receiveGoogleCallback, async ({context, query, response}) => {
    response.redirect(303, await completeAuthorization(context, 'google', query));
  }),

  handleRoute(oauthRoutes.receiveAppleCallback, async ({context, body, response}) => {
    response.redirect(303, await completeAuthorization(context, 'apple', body));
  }),

  handleRoute(oauthRoutes.signInWithApple, ({context, body}) =>
    redeemAuthorizationCode(context, 'apple', body),
  ),

  handleRoute(oauthRoutes.signInWithGoogle, ({context, body}) =>
    redeemAuthorizationCode(context, 'google', body),
  ),
];
