import type {ServerModule} from '../../module';
import {claimMembership} from './invitations';
import {selectOrganizationScope} from './queries';
import {routes} from './routes';
import {selectMembershipScope} from './teamQueries';

export const organizationsModule: ServerModule = {
  routes,
  resources: {organization: selectOrganizationScope, membership: selectMembershipScope},
  claimHandlers: {membership: claimMembership},
};
