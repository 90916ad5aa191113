import type {ServerModule} from '../../module';
import {buildOauthFlowCleanup} from './oauthQueries';
import {oauthSignInRoutes} from './oauthRoutes';
import {buildAuthSessionCleanup, buildChallengeCleanup} from './queries';
import {routes} from './routes';

export const accountsModule: ServerModule = {
  routes: [...routes, ...oauthSignInRoutes],
  cleanupStatements: [buildAuthSessionCleanup, buildChallengeCleanup, buildOauthFlowCleanup],
};
