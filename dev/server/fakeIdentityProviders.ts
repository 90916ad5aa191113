import {generateKeyPairSync} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import {Router} from 'express';
import {OAuth2Issuer, OAuth2Service, type MutableRedirectUri, type MutableToken} from 'oauth2-mock-server';
import {
  createAppleProvider,
  createGoogleProvider,
  type OidcEndpoints,
} from '../../server/adapters/oidcProviders';
import {markup, type Markup} from '../../server/templates/markup';
import {renderPage} from '../../server/templates/page';

const ISSUER_PATH = '/dev/oidc';

function readQuery(request: IncomingMessage): URLSearchParams {
  return new URLSearchParams(request.url?.split('?')[1]);
}

function renderHiddenInputs(fields: Iterable<[string, string]>): Markup[] {
  return Array.from(fields, ([name, value]) => markup`<input type="hidden" name="${name}" value="${value}">`);
}

function renderAccountForm(query: URLSearchParams): string {
  const isApple = query.get('response_mode') === 'form_post';
  const title = `Sign in with ${isApple ? 'Apple' : 'Google'}`;
  const cancellation = {
    state: query.get('state') ?? '',
    error: isApple ? 'user_cancelled_authorize' : 'access_denied',
  };
  return renderPage({
    title,
    body: markup`<section>
      <h1>${title}</h1><p>This local identity provider accepts any name and address.</p>
      <form action="${ISSUER_PATH}/authorize">${renderHiddenInputs(query)}
        <label>Name<input name="name" value="Alex Morgan"></label>
        <label>Email<input name="email" type="email" value="alex@example.org" required></label>
        <button class="button">Continue</button>
      </form>
      <form action="${query.get('redirect_uri')}" method="${isApple ? 'post' : 'get'}">
        ${renderHiddenInputs(Object.entries(cancellation))}<button class="button secondary">Cancel</button>
      </form></section>`,
  });
}

/** One OpenID Connect issuer simulates both providers; it answers as Apple does when asked for `form_post`. */
export async function createFakeIdentityProviders(serverUrl: string) {
  const issuerUrl = serverUrl + ISSUER_PATH;
  const issuer = new OAuth2Issuer();
  issuer.url = issuerUrl;
  await issuer.keys.generate('ES256');
  const service = new OAuth2Service(issuer);
  const claimsByCode = new Map<string | null | undefined, object>();

  service.on('beforeAuthorizeRedirect', ({url}: MutableRedirectUri, request: IncomingMessage) => {
    const {
      email,
      name = '',
      subject = email,
      verified = 'true',
      response_mode,
    } = Object.fromEntries(readQuery(request));
    const isApple = response_mode === 'form_post';
    claimsByCode.set(url.searchParams.get('code'), {
      sub: subject,
      email,
      ...(isApple ? {email_verified: verified} : {name, email_verified: verified === 'true'}),
    });
    if (isApple) {
      const [firstName, ...lastNames] = name.split(' ');
      url.searchParams.set('user', JSON.stringify({name: {firstName, lastName: lastNames.join(' ')}, email}));
      url.pathname = `${ISSUER_PATH}/form-post`;
    }
  });
  service.on('beforeTokenSigning', (token: MutableToken, request: {body: {code?: string}}) =>
    Object.assign(token.payload, claimsByCode.get(request.body.code)),
  );

  const router = Router()
    .get(`${ISSUER_PATH}/account`, (request, response) =>
      response.send(renderAccountForm(readQuery(request))),
    )
    .get(`${ISSUER_PATH}/form-post`, (request, response) =>
      response.send(
        markup`<body onload="document.forms[0].submit()"><form method="post" action="/auth/apple/callback">${renderHiddenInputs(readQuery(request))}</form></body>`
          .source,
      ),
    )
    .use(ISSUER_PATH, service.requestHandler);

  const endpoints: OidcEndpoints = {
    issuers: [issuerUrl],
    authorizationUrl: `${issuerUrl}/account`,
    tokenUrl: `${issuerUrl}/token`,
    revocationUrl: `${issuerUrl}/revoke`,
    jwksUrl: `${issuerUrl}/jwks`,
  };
  const privateKeyPem = generateKeyPairSync('ec', {namedCurve: 'P-256'})
    .privateKey.export({type: 'pkcs8', format: 'pem'})
    .toString();
  const providers = {
    apple: await createAppleProvider(
      {clientId: 'org.turnout.web', teamId: 'DEVTEAM001', keyId: 'DEVKEY0001', privateKeyPem},
      endpoints,
    ),
    google: createGoogleProvider({clientId: 'turnout-web', clientSecret: 'development'}, endpoints),
  };
  return {router, providers};
}
