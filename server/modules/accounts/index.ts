import type {ServerModule} from '../../module';
import {buildOauthFlowCleanup} from './oauthQueries';
import {oauthHandlers} from './oauthRoutes';
import {buildAuthSessionCleanup, buildChallengeCleanup} from './queries';
import {routes} from './routes';

export const accountsModule: ServerModule = {
  routes: [...routes, ...oauthHandlers],
  cleanupStatements: [buildAuthSessionCleanup, buildChallengeCleanup, buildOauthFlowCleanup],
};
