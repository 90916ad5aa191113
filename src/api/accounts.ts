import {accountDeletionRoutes} from '../../domain/api/accountDeletion';
import {accountRoutes} from '../../domain/api/accounts';
import {oauthRoutes} from '../../domain/api/oauth';
import {systemRoutes} from '../../domain/api/system';
import {baseApi, CACHE_TAGS, defineMutation, defineQuery} from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getConfig: defineQuery(build, systemRoutes.getConfig, {isStored: true}),
    requestEmailSignIn: defineMutation(build, accountRoutes.requestEmailSignIn),
    verifyEmailSignIn: defineMutation(build, accountRoutes.verifyEmailSignIn),
    signInWithApple: defineMutation(build, oauthRoutes.signInWithApple),
    signInWithGoogle: defineMutation(build, oauthRoutes.signInWithGoogle),
    previewClaimLink: defineQuery(build, accountRoutes.previewClaimLink),
    redeemClaimLink: defineMutation(build, accountRoutes.redeemClaimLink, [...CACHE_TAGS]),
    checkAccountDeletion: defineQuery(build, accountDeletionRoutes.checkAccountDeletion),
    deleteAccount: defineMutation(build, accountDeletionRoutes.deleteAccount),
    getProfile: defineQuery(build, accountRoutes.getProfile, {tags: ['Profile']}),
    updateProfile: defineMutation(build, accountRoutes.updateProfile, ['Profile']),
  }),
});
