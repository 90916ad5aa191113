import type {LocalFile} from './files';

/** `opened` means that another app received the file; Android does not report what the user did there. */
export type AddPassResult = 'added' | 'opened' | 'cancelled' | 'unavailable';

interface PassKey {
  passTypeIdentifier: string;
  serialNumber: string;
}

export interface WalletService {
  /** Resolves when the user is back in the app, and rejects when the wallet refuses the file. */
  addPass(file: LocalFile): Promise<AddPassResult>;
  /** False also where the wallet cannot be queried. */
  hasPass(key: PassKey): Promise<boolean>;
  showPass(key: PassKey): Promise<void>;
}
