import type {ServerModule} from '../../module';
import {selectContributionScope} from './queries';
import {routes} from './routes';

/** What donations, auctions and raffles share: the goal, the totals, and the list and refund of their payments. */
export const fundraisingModule: ServerModule = {routes, resources: {contribution: selectContributionScope}};
