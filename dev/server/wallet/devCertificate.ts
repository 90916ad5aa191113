import {generateKeyPair, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import forge from 'node-forge';
import {DAY_MS} from '../../../domain/time';
import type {PassCertificateInput} from '../../../server/adapters/wallet/passCertificate';

const CACHE_PATH = path.join(__dirname, '../../../.data/pass-certificate.json');
const IDENTIFIERS = {passTypeIdentifier: 'pass.example.turnout', teamIdentifier: 'DEVTEAM001'};
const USER_ID_OID = '0.9.2342.19200300.100.1.1';
const IP_ADDRESS_NAME_TYPE = 7;
const VALIDITY_MS = 20 * 365 * DAY_MS;

function generatePemKeyPair() {
  return promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
}

/** A pass certificate from a self-signed authority. It also serves TLS on the loopback address. */
async function generateCertificate(): Promise<PassCertificateInput> {
  const [authorityKeys, passKeys] = await Promise.all([generatePemKeyPair(), generatePemKeyPair()]);
  const authorityName = [{name: 'commonName', value: 'Turnout Development Authority'}];
  const issueCertificate = (publicKey: string, subject: forge.pki.CertificateField[], extension: object) => {
    const certificate = forge.pki.createCertificate();
    certificate.serialNumber = `01${randomUUID().replaceAll('-', '')}`;
    certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
    certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
    certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
    certificate.setSubject(subject);
    certificate.setIssuer(authorityName);
    certificate.setExtensions([extension]);
    certificate.sign(forge.pki.privateKeyFromPem(authorityKeys.privateKey), forge.md.sha256.create());
    return forge.pki.certificateToPem(certificate);
  };
  const passName = [
    {type: USER_ID_OID, value: IDENTIFIERS.passTypeIdentifier},
    {name: 'commonName', value: `Pass Type ID: ${IDENTIFIERS.passTypeIdentifier}`},
    {name: 'organizationalUnitName', value: IDENTIFIERS.teamIdentifier},
  ];
  return {
    ...IDENTIFIERS,
    privateKey: passKeys.privateKey,
    certificate: issueCertificate(passKeys.publicKey, passName, {
      name: 'subjectAltName',
      altNames: [{type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1'}],
    }),
    intermediateCertificate: issueCertificate(authorityKeys.publicKey, authorityName, {
      name: 'basicConstraints',
      cA: true,
    }),
  };
}

/** Generates the certificate once for each checkout. */
export async function loadDevCertificate(): Promise<PassCertificateInput> {
  if (existsSync(CACHE_PATH)) {
    return JSON.parse(await readFile(CACHE_PATH, 'utf8'));
  }
  const certificate = await generateCertificate();
  // Servers that start in parallel must never read a partly written file.
  const temporaryPath = `${CACHE_PATH}.${randomUUID()}`;
  await mkdir(path.dirname(CACHE_PATH), {recursive: true});
  await writeFile(temporaryPath, JSON.stringify(certificate));
  await rename(temporaryPath, CACHE_PATH);
  return certificate;
}
