import path from 'node:path';
import {Piscina} from 'piscina';
import type {PassCertificate} from './passCertificate';
import type {PassFiles, SigningTask} from './signingWorker';

export interface PassSigner {
  /** Returns the `.pkpass` archive of `files`. */
  signPass(files: PassFiles): Promise<Buffer>;
  close(): Promise<void>;
}

/** Signs in worker threads, since the library's RSA is synchronous JavaScript. */
export function createPassSigner(certificate: PassCertificate): PassSigner {
  const pool = new Piscina<SigningTask, Uint8Array>({
    filename: path.join(__dirname, 'signingWorker.ts'),
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: {maxYoungGenerationSizeMb: 4},
  });
  return {
    signPass: async files => Buffer.from(await pool.run({files, certificate})),
    close: () => pool.destroy(),
  };
}
