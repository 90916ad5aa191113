import type {WalletService} from '../../../src/services/wallet';
import {readPreviewSetting} from '../../shared/previewSettings';
import {installPass, parsePass, readStoredPasses} from './passLibrary';
import {presentAddPassSheet, presentInstalledPass} from './PassViewer';

export const browserWallet: WalletService = {
  async addPass({uri}) {
    if (readPreviewSetting(document.cookie, 'wallet') === 'missing') {
      return 'unavailable';
    }
    const pass = parsePass(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
    if (!(await presentAddPassSheet(pass))) {
      return 'cancelled';
    }
    await installPass(pass);
    return 'added';
  },
  hasPass: async ({serialNumber}) => serialNumber in readStoredPasses(),
  showPass: ({serialNumber}) => presentInstalledPass(serialNumber),
};
