import {identityProviderNameSchema} from '../../../domain/api/accounts';
import {systemRoutes} from '../../../domain/api/system';
import {canSignPasses} from '../../adapters/wallet';
import {executeStatement, sql} from '../../db/query';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {renderMessagePage, renderStoreLinks} from '../../templates/page';

export const routes = [
  handleRoute(systemRoutes.getHealth, async ({context}) => {
    await executeStatement(context.db, sql`SELECT 1`);
    return {status: 'ok' as const};
  }),

  handleRoute(systemRoutes.getConfig, ({context}) => ({
    identityProviders: identityProviderNameSchema.options.filter(name => context.identityProviders[name]),
    hasCardPayments: context.paymentProcessor !== null,
    hasSms: context.smsSender !== null,
    passTypeIdentifier: canSignPasses(context.wallet, context.clock.getCurrentTime())
      ? context.wallet.certificate.passTypeIdentifier
      : null,
    termsUrl: context.config.termsUrl,
    privacyUrl: context.config.privacyUrl,
  })),

  handleRoute(systemRoutes.getAppleAppSiteAssociation, ({context, response}) => {
    const appIDs = [requireFound(context.config.iosAppId)];
    const components = ['/e/*', '/sign-in/*', '/open'].map(path => ({'/': path}));
    response.json({applinks: {details: [{appIDs, components}]}});
  }),

  handleRoute(systemRoutes.getAndroidAssetLinks, ({context, response}) => {
    const {packageName, certificateFingerprints} = requireFound(context.config.androidApp);
    const target = {
      namespace: 'android_app',
      package_name: packageName,
      sha256_cert_fingerprints: certificateFingerprints,
    };
    response.json([{relation: ['delegate_permission/common.handle_all_urls'], target}]);
  }),

  handleRoute(systemRoutes.getOpenAppPage, ({context, query, response}) => {
    response.send(
      renderMessagePage({
        title: 'Continue in the app',
        message: 'Open this link on the phone where you use Turnout.',
        appUrl: context.config.appLinkPrefix + query.path,
        footer: renderStoreLinks(context.config),
      }),
    );
  }),
];
