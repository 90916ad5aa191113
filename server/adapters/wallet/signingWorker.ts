import {PKPass} from 'passkit-generator';
import type {PassCertificate} from './passCertificate';

/** File contents by path in the archive. */
export type PassFiles = Record<string, Uint8Array>;

export interface SigningTask {
  files: PassFiles;
  certificate: PassCertificate;
}

/** Adds the manifest and its signature, and returns the archive. Blocks its thread. */
export default function signPassFiles({files, certificate}: SigningTask): Uint8Array {
  const buffers = Object.fromEntries(
    Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]),
  );
  return new PKPass(buffers, {
    wwdr: certificate.intermediatePem,
    signerCert: certificate.certificatePem,
    signerKey: certificate.privateKeyPem,
  }).getAsBuffer();
}
