import {createPrivateKey, X509Certificate} from 'node:crypto';
import {ConfigurationError} from '../../environment';

export interface PassIdentifiers {
  passTypeIdentifier: string;
  teamIdentifier: string;
}

/** Each certificate is PEM or DER; the key is PEM. */
export interface PassCertificateInput extends PassIdentifiers {
  certificate: string | Buffer;
  intermediateCertificate: string | Buffer;
  privateKey: string | Buffer;
  passphrase?: string;
}

export interface PassCertificate extends PassIdentifiers {
  certificatePem: string;
  intermediatePem: string;
  privateKeyPem: string;
  fingerprint: string;
  /** The earlier expiry of the two certificates. */
  expiresAt: Date;
}

function parseVariable<Value>(variableName: string, parseValue: () => Value): Value {
  try {
    return parseValue();
  } catch (error) {
    throw new ConfigurationError(`cannot parse ${variableName}: ${(error as Error).message}`);
  }
}

function assertSubjectAttribute(
  {subject}: X509Certificate,
  attribute: string,
  variableName: string,
  expected: string,
): void {
  const actual = new RegExp(`^${attribute}=(.*)$`, 'm').exec(subject)?.[1];
  if (actual !== expected) {
    throw new ConfigurationError(
      `${variableName} differs from the pass certificate: configured=${expected} certificate=${actual}`,
    );
  }
}

/** Throws for every mismatch with which signing would succeed and iOS would refuse the pass. */
export function parsePassCertificate(input: PassCertificateInput): PassCertificate {
  const {passTypeIdentifier, teamIdentifier, passphrase} = input;
  const certificate = parseVariable('WALLET_CERTIFICATE_FILE', () => new X509Certificate(input.certificate));
  const intermediate = parseVariable(
    'WALLET_WWDR_FILE',
    () => new X509Certificate(input.intermediateCertificate),
  );
  const privateKey = parseVariable('WALLET_KEY_FILE with WALLET_KEY_PASSPHRASE', () =>
    createPrivateKey({key: input.privateKey, passphrase}),
  );
  assertSubjectAttribute(certificate, 'UID', 'WALLET_PASS_TYPE_ID', passTypeIdentifier);
  assertSubjectAttribute(certificate, 'OU', 'WALLET_TEAM_ID', teamIdentifier);
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new ConfigurationError('WALLET_KEY_FILE is not the key of WALLET_CERTIFICATE_FILE');
  }
  if (!certificate.verify(intermediate.publicKey)) {
    throw new ConfigurationError(
      `WALLET_WWDR_FILE did not issue WALLET_CERTIFICATE_FILE: issuer=${certificate.issuer.replaceAll('\n', ', ')}`,
    );
  }
  return {
    passTypeIdentifier,
    teamIdentifier,
    certificatePem: certificate.toString(),
    intermediatePem: intermediate.toString(),
    privateKeyPem: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
    fingerprint: certificate.fingerprint256,
    expiresAt: new Date(Math.min(Date.parse(certificate.validTo), Date.parse(intermediate.validTo))),
  };
}
