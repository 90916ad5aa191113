import {colors} from '../../domain/brand/colors';
import {buildLogoSvg} from '../../domain/brand/logo';
import type {ServerConfig} from '../config';
import {FONT_FAMILY, Markup, markup} from './markup';

const STYLESHEET = markup`
  * { box-sizing: border-box; }
  body { margin: 0; padding: 24px 20px; background: ${colors.primarySurface}; color: ${colors.text};
    font: 16px/1.5 ${FONT_FAMILY}; overflow-wrap: anywhere; }
  header, main { max-width: 420px; margin: 0 auto; }
  header { display: flex; align-items: center; gap: 10px; margin-bottom: 20px; font-size: 20px; font-weight: 700; }
  header svg { width: 36px; height: 36px; }
  main { overflow: hidden; border-radius: 24px; background: ${colors.background}; box-shadow: 0 6px 20px ${colors.shadow}; }
  section { padding: 24px; }
  h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
  p { margin: 0 0 16px; color: ${colors.textMuted}; }
  p:last-child { margin-bottom: 0; }
  strong { color: ${colors.text}; font-weight: 500; }
  a { color: ${colors.textAccent}; }
  label { display: block; margin-bottom: 16px; font-size: 14px; font-weight: 500; }
  input { width: 100%; height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid ${colors.borderStrong};
    border-radius: 14px; color: inherit; font: 16px ${FONT_FAMILY}; }
  .cover > * { display: block; width: 100%; height: 200px; object-fit: cover; }
  .code { display: block; font-size: 24px; font-weight: 700; letter-spacing: 4px; }
  .panel { padding: 12px; border-radius: 14px; background: ${colors.primarySurface}; font-size: 14px; text-align: center; }
  .button { display: block; width: 100%; padding: 14px; border: 0; border-radius: 14px; background: ${colors.primary};
    color: ${colors.text}; font: 700 16px/24px ${FONT_FAMILY}; text-align: center; text-decoration: none; cursor: pointer; }
  .secondary { margin-top: 12px; background: none; box-shadow: inset 0 0 0 1px ${colors.borderStrong}; font-weight: 500; }
  .danger { background: ${colors.danger}; color: ${colors.textInverse}; }
  .footnote { margin-top: 16px; font-size: 14px; text-align: center; }
  .error { color: ${colors.danger}; }`;

export function renderPage({title, head, body}: {title: string; head?: Markup; body: Markup}): string {
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(buildLogoSvg())}">
        <title>${title} · Turnout</title>
        <style>${STYLESHEET}</style>
        ${head}
      </head>
      <body><header>${new Markup(buildLogoSvg())}Turnout</header><main>${body}</main></body>
    </html>`.source;
}

export function renderOpenAppButton(appUrl: string): Markup {
  return markup`<a class="button" href="${appUrl}">Open in Turnout</a>`;
}

/** Returns undefined when neither store URL is configured. */
export function renderStoreLinks({appStoreUrl, playStoreUrl}: ServerConfig): Markup | undefined {
  const renderLink = (storeName: string, url?: string) =>
    url && markup`<a class="button secondary" href="${url}">Get it on ${storeName}</a>`;
  return appStoreUrl || playStoreUrl
    ? markup`<p class="footnote">New to Turnout? Install it, then open this link again.</p>
        ${renderLink('the App Store', appStoreUrl)}${renderLink('Google Play', playStoreUrl)}`
    : undefined;
}

export function renderMessagePage({
  title,
  message,
  appUrl,
  head,
  footer,
}: {
  title: string;
  message: string;
  appUrl?: string;
  head?: Markup;
  footer?: Markup;
}): string {
  const body = markup`<section><h1>${title}</h1><p>${message}</p>${appUrl && renderOpenAppButton(appUrl)}${footer}</section>`;
  return renderPage({title, head, body});
}
