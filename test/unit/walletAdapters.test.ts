import {createPrivateKey, generateKeyPairSync, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createSecureServer} from 'node:http2';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {afterAll, afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {loadDevCertificate} from '../../dev/server/wallet/devCertificate';
import {DAY_MS} from '../../domain/time';
import {canSignPasses, closeWalletAdapters, loadWalletAdapters} from '../../server/adapters/wallet';
import {parsePassCertificate} from '../../server/adapters/wallet/passCertificate';
import {createPassUpdateNotifier} from '../../server/adapters/wallet/passUpdateNotifier';

const input = await loadDevCertificate();
const certificate = parsePassCertificate(input);
const fileDirectory = await mkdtemp(path.join(tmpdir(), 'turnout-wallet-'));
afterAll(() => rm(fileDirectory, {recursive: true}));

async function writeTemporaryFile(fileName, content) {
  await writeFile(path.join(fileDirectory, fileName), content);
  return path.join(fileDirectory, fileName);
}

const environment = {
  WALLET_PASS_TYPE_ID: input.passTypeIdentifier,
  WALLET_TEAM_ID: input.teamIdentifier,
  WALLET_CERTIFICATE_FILE: await writeTemporaryFile('pass.cer', new X509Certificate(input.certificate).raw),
  WALLET_WWDR_FILE: await writeTemporaryFile('wwdr.pem', input.intermediateCertificate),
  WALLET_KEY_FILE: await writeTemporaryFile(
    'pass.key',
    createPrivateKey(input.privateKey).export({
      type: 'pkcs8',
      format: 'pem',
      cipher: 'aes-256-cbc',
      passphrase: 'secret',
    }),
  ),
  WALLET_KEY_PASSPHRASE: 'secret',
};
const otherKeyPath = await writeTemporaryFile(
  'other.key',
  generateKeyPairSync('ed25519').privateKey.export({type: 'pkcs8', format: 'pem'}),
);

describe('loadWalletAdapters', () => {
  afterEach(() => vi.unstubAllEnvs());

  function loadAdapters(
    variables,
    {publicUrl = 'https://events.example.org', logger = undefined, now = new Date()} = {},
  ) {
    Object.entries(variables).forEach(([name, value]) => vi.stubEnv(name, value));
    return loadWalletAdapters(publicUrl, logger, now);
  }

  test('returns null when no variable is set', async () => {
    expect(await loadAdapters({})).toBeNull();
  });

  test.each([
    ['WALLET_PASS_TYPE_ID', 'another pass type', 'pass.other'],
    ['WALLET_TEAM_ID', 'another team', 'OTHERTEAM1'],
    ['WALLET_KEY_FILE', 'another key', otherKeyPath],
    ['WALLET_KEY_PASSPHRASE', 'a wrong passphrase', 'wrong'],
    ['WALLET_WWDR_FILE', 'a certificate that is not the issuer', environment.WALLET_CERTIFICATE_FILE],
    ['WALLET_CERTIFICATE_FILE', 'a missing file', path.join(fileDirectory, 'missing')],
  ])('names %s in its error for %s', async (variableName, _description, value) => {
    await expect(loadAdapters({...environment, [variableName]: value})).rejects.toThrow(variableName);
  });

  test('names PUBLIC_URL in its error for an http origin', async () => {
    await expect(loadAdapters(environment, {publicUrl: 'http://events.example.org'})).rejects.toThrow(
      'PUBLIC_URL',
    );
  });

  test.each([
    [31, [], true],
    [29, ['warn'], true],
    [-1, ['error'], false],
  ])(
    'with %i days of validity logs %j, and canSignPasses returns %s',
    async (dayCount, expectedLevels, expected) => {
      const levels = [];
      const logger = {warn: () => levels.push('warn'), error: () => levels.push('error')};
      const now = new Date(certificate.expiresAt.getTime() - dayCount * DAY_MS);
      const adapters = await loadAdapters(environment, {logger, now});
      await closeWalletAdapters(adapters);
      expect([levels, canSignPasses(adapters, now)]).toEqual([expectedLevels, expected]);
    },
  );
});

describe('PassUpdateNotifier', () => {
  async function startPushServer(handleRequest, settings = {}) {
    const tlsOptions = {
      cert: input.certificate,
      key: input.privateKey,
      ca: input.intermediateCertificate,
      requestCert: true,
    };
    const server = createSecureServer(tlsOptions, handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const origin = `https://127.0.0.1:${server.address().port}`;
    const notifier = createPassUpdateNotifier(certificate, {
      origin,
      rootCertificate: certificate.intermediatePem,
      ...settings,
    });
    onTestFinished(() => {
      notifier.close();
      server.close();
    });
    return notifier;
  }

  test('posts {} with the topic and the pass certificate, over one connection for 2 devices', async () => {
    const requests = [];
    const sessions = new Set();
    const notifier = await startPushServer(async (request, response) => {
      sessions.add(request.stream.session);
      requests.push([
        request.method,
        request.url,
        request.headers['apns-topic'],
        request.socket.getPeerCertificate().fingerprint256,
        await text(request),
      ]);
      response.end();
    });
    expect([await notifier.notifyDevice('a1'), await notifier.notifyDevice('b2')]).toEqual([
      'accepted',
      'accepted',
    ]);
    expect(requests).toEqual(
      ['a1', 'b2'].map(token => [
        'POST',
        `/3/device/${token}`,
        input.passTypeIdentifier,
        certificate.fingerprint,
        '{}',
      ]),
    );
    expect(sessions.size).toBe(1);
  });

  test.each([
    [410, 'Unregistered', 'unregistered'],
    [400, 'BadDeviceToken', 'unregistered'],
    [400, 'BadTopic', 'rejected'],
    [503, 'ServiceUnavailable', 'rejected'],
  ])('treats status %i with reason %s as %s', async (status, reason, expected) => {
    const notifier = await startPushServer((_request, response) =>
      response.writeHead(status).end(JSON.stringify({reason})),
    );
    expect(await notifier.notifyDevice('a1').catch(() => 'rejected')).toBe(expected);
  });

  test.each([
    ['a dropped connection', request => request.stream.session.destroy()],
    ['a timeout', () => undefined],
  ])('rejects on %s and reconnects for the next signal', async (_description, failRequest) => {
    const notifier = await startPushServer(
      (request, response) => (request.url.endsWith('a1') ? failRequest(request) : response.end()),
      {timeoutMs: 2000, reconnectDelayMs: 0},
    );
    await expect(notifier.notifyDevice('a1')).rejects.toThrow();
    expect(await notifier.notifyDevice('b2')).toBe('accepted');
  });

  test('rejects without a request during the reconnect delay after a timeout', async () => {
    const notifier = await startPushServer(() => undefined, {timeoutMs: 50});
    await expect(notifier.notifyDevice('a1')).rejects.toThrow('aborted');
    await expect(notifier.notifyDevice('b2')).rejects.toThrow('suspended');
  });
});
