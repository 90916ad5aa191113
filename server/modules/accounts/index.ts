import type {ServerModule} from '../../module';
import {buildOauthFlowCleanup} from './oauthQueries';
import {oauthHandlers} from './oauthRoutes';
import {buildChallengeCleanup} from './queries';
import {routes} from './routes';

export const accountsModule: ServerModule = {
  routes: [...routes, ...oauthHandlers],
  cleanupStatements: [buildChallengeCleanup, buildOauthFlowCleanup],
};
