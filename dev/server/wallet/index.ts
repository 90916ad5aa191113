import {Router} from 'express';
import {parsePassCertificate} from '../../../server/adapters/wallet/passCertificate';
import {createPassSigner} from '../../../server/adapters/wallet/passSigner';
import {loadDevCertificate} from './devCertificate';
import {FakePassUpdateNotifier} from './FakePassUpdateNotifier';

/** The real signer with a generated certificate, and a route through which the preview receives signals. */
export async function createDevWallet() {
  const certificate = parsePassCertificate(await loadDevCertificate());
  const notifier = new FakePassUpdateNotifier();
  const router = Router().get('/dev/wallet/signals/:pushToken', (request, response) => {
    response.json({signalCount: notifier.countSignals(request.params.pushToken)});
  });
  return {certificate, signer: createPassSigner(certificate), notifier, router};
}
