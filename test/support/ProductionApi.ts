import {ApiClient} from '../../dev/shared/apiClient';
import {addSeconds} from '../../domain/time';
import {generateEmail, TestApi} from './TestApi';

/** The factories of `TestApi` for a server without `/dev` routes: each takes the path that a user would. */
export class ProductionApi extends TestApi {
  constructor(
    serverUrl,
    private readonly services,
  ) {
    super(serverUrl);
  }

  async createUser(name = 'Maya Okafor', email = generateEmail()) {
    await this.post('/auth/email/request', {email});
    const {subject} = await this.waitForEmail(email, /sign-in code/);
    const {token} = await this.post('/auth/email/verify', {email, code: subject.slice(0, 6)});
    const client = new ApiClient(this.serverUrl, token);
    return Object.assign(client, {user: await client.request('patch', '/me', {name})});
  }

  async getTime(offsetSeconds = 0) {
    return addSeconds(Date.now(), offsetSeconds).toISOString();
  }

  async createOrganization() {
    const {organizer, organization} = await super.createOrganization({hasPayouts: false});
    const {onboardingUrl} = await organizer.post(`/orgs/${organization.id}/payout-account`);
    await fetch(onboardingUrl, {method: 'POST'});
    await organizer.post(`/orgs/${organization.id}/payout-account`);
    return {organizer, organization};
  }

  async decidePayment(intentId, outcome = 'succeed') {
    await this.services.processor.applyOutcome(intentId, outcome);
    return {callbackStatuses: await this.services.processor.sendCallbacks(intentId)};
  }

  listEmails(recipient) {
    return this.services.inbox.listEmails(recipient);
  }
}
