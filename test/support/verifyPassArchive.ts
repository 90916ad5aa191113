import {hash, verify, X509Certificate} from 'node:crypto';
import {expect} from 'vitest';
import {readPassArchive} from '../../dev/shared/walletDevice';

const MESSAGE_DIGEST_OID = '2a864886f70d010904';
const DER_SET_TAG = 0x31;

/** Splits `bytes` into consecutive DER elements, each with its whole `encoding` and its `content`. */
function readDerElements(bytes) {
  const elements = [];
  for (let offset = 0; offset < bytes.length;) {
    const lengthByteCount = bytes[offset + 1] > 0x7f ? bytes[offset + 1] & 0x7f : 0;
    const contentOffset = offset + 2 + lengthByteCount;
    const endOffset =
      contentOffset + (lengthByteCount ? bytes.readUIntBE(offset + 2, lengthByteCount) : bytes[offset + 1]);
    elements.push({
      encoding: bytes.subarray(offset, endOffset),
      content: bytes.subarray(contentOffset, endOffset),
    });
    offset = endOffset;
  }
  return elements;
}

function readChildren(element) {
  return readDerElements(element.content);
}

/** Checks a detached CMS signature (RFC 5652) with Node's OpenSSL; the signer uses node-forge. */
export function verifyDetachedSignature(signature, content, trustedCertificatePem) {
  const [signedData] = readChildren(readChildren(readDerElements(Buffer.from(signature))[0])[1]);
  const [, , encapsulatedContent, certificateSet, signerInfos] = readChildren(signedData);
  const [, , , signedAttributes, , signatureValue] = readChildren(readChildren(signerInfos)[0]);
  const certificates = readChildren(certificateSet).map(({encoding}) => new X509Certificate(encoding));
  const trustedCertificate = new X509Certificate(trustedCertificatePem);
  const signerCertificate = certificates.find(certificate => !certificate.ca);
  const [, digestValues] = readChildren(signedAttributes)
    .map(readChildren)
    .find(([oid]) => oid.content.toString('hex') === MESSAGE_DIGEST_OID);
  const signedBytes = Buffer.concat([Buffer.of(DER_SET_TAG), signedAttributes.encoding.subarray(1)]);
  return (
    readChildren(encapsulatedContent).length === 1 &&
    certificates.some(({fingerprint256}) => fingerprint256 === trustedCertificate.fingerprint256) &&
    signerCertificate.verify(trustedCertificate.publicKey) &&
    readChildren(digestValues)[0].content.equals(hash('sha1', content, 'buffer')) &&
    verify('sha1', signedBytes, signerCertificate.publicKey, signatureValue.content)
  );
}

/** Unzips a pass, asserts that its manifest and signature are valid, and returns its files and document. */
export function verifyPassArchive(archive, {intermediatePem}) {
  const {files, document} = readPassArchive(archive);
  const {'manifest.json': manifest, signature, ...contentFiles} = files;
  const expectedManifest = Object.fromEntries(
    Object.entries(contentFiles).map(([path, content]) => [path, hash('sha1', content)]),
  );
  expect(JSON.parse(Buffer.from(manifest).toString())).toEqual(expectedManifest);
  expect(verifyDetachedSignature(signature, manifest, intermediatePem), 'signature is valid').toBe(true);
  return {files, document};
}
