import {randomUUID} from 'node:crypto';
import {listPassFields, WalletDevice} from '../../dev/shared/walletDevice';
import {verifyPassArchive} from './verifyPassArchive';

export function getPassField(document, key) {
  return listPassFields(document).find(field => field.key === key);
}

export function listPassLinkPaths(email) {
  return email.text.match(/\/passes\/\S+/g);
}

/** Helpers for a server of `startTestServer`. Every pass that they return has a verified signature. */
export function createPassScenarios({api, wallet, runDueJobs}) {
  const readPass = archive => verifyPassArchive(archive, wallet.certificate);
  const downloadPass = async (holder, ticket) => readPass(await holder.get(`/tickets/${ticket.id}/pass`));

  async function issuePass({qty = 1, holderNames = undefined, ...eventOptions} = {}) {
    const scenario = await api.createEvent(eventOptions);
    const buyer = await api.createUser();
    const {order, tickets} = await api.buyTickets(buyer, {...scenario.orderInput, qty, holderNames});
    return {
      ...scenario,
      buyer,
      order,
      tickets,
      ticket: tickets[0],
      ...(await downloadPass(buyer, tickets[0])),
    };
  }

  async function installPass(options = {}) {
    const scenario = await issuePass(options);
    const device = new WalletDevice(randomUUID());
    await device.registerPass(scenario.document);
    return {
      ...scenario,
      device,
      fetchDocument: async () => readPass((await device.fetchPass(scenario.document)).body).document,
      async countSignals() {
        await runDueJobs();
        return wallet.notifier.countSignals(device.pushToken);
      },
    };
  }

  return {readPass, downloadPass, issuePass, installPass};
}
