import type {ServerModule} from '../../module';
import {selectOrganizationScope} from './queries';
import {routes} from './routes';

export const organizationsModule: ServerModule = {routes, resources: {organization: selectOrganizationScope}};
