import WalletManager, {type WalletError} from 'react-native-wallet-manager';
import type {AddPassResult, WalletService} from '../services/wallet';

const RESULTS_BY_ERROR_CODE: Partial<Record<WalletError['code'], AddPassResult>> = {
  USER_CANCELLED: 'cancelled',
  PASS_ALREADY_EXISTS: 'added',
};

export const nativeWallet: WalletService = {
  async addPass({uri}) {
    if (!(await WalletManager.canAddPasses())) {
      return 'unavailable';
    }
    try {
      // The only method that reports the user's choice. It loads through URLSession, which accepts a file URL.
      await WalletManager.addPassFromUrl(uri);
      return 'added';
    } catch (error) {
      return RESULTS_BY_ERROR_CODE[(error as WalletError).code] ?? Promise.reject(error);
    }
  },
  hasPass: ({passTypeIdentifier, serialNumber}) => WalletManager.hasPass(passTypeIdentifier, serialNumber),
  async showPass({passTypeIdentifier, serialNumber}) {
    await WalletManager.viewInWallet(passTypeIdentifier, serialNumber);
  },
};
