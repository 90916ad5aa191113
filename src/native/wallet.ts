import type {WalletService} from '../services/wallet';
import {waitForForeground} from './checkout';
import {nativeFiles} from './files';

/** Android, which hands the file to a wallet app and cannot query it. iOS resolves `wallet.ios.ts`. */
export const nativeWallet: WalletService = {
  async addPass(file) {
    const returnToApp = waitForForeground();
    if (!(await nativeFiles.openFile(file))) {
      return 'unavailable';
    }
    await returnToApp;
    return 'opened';
  },
  hasPass: async () => false,
  showPass: () => Promise.reject(new Error('showPass is not supported on Android')),
};
