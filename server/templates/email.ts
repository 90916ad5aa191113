import QRCode from 'qrcode';
import sharp from 'sharp';
import {colors} from '../../domain/brand/colors';
import {buildLogoSvg} from '../../domain/brand/logo';
import type {EmailAttachment, OutgoingEmail} from '../adapters/emailSender';
import {getQrContentId, renderEmailBlock, type EmailBlock} from './emailBlocks';
import {FONT_FAMILY, markup} from './markup';

export interface EmailMessage {
  to: string;
  subject: string;
  heading: string;
  blocks: EmailBlock[];
  /** The organization on whose behalf the email is sent; replies go to its `contactEmail`. */
  organization?: {name: string; contactEmail: string | null};
  headers?: Record<string, string>;
  /** In base64, because the outbox stores the message as JSON. */
  attachments?: {filename: string; base64: string}[];
}

const LOGO_CONTENT_ID = 'logo@turnout';

let logoPng: Promise<Buffer> | undefined;

async function renderAttachments(blocks: readonly EmailBlock[]): Promise<EmailAttachment[]> {
  logoPng ??= sharp(Buffer.from(buildLogoSvg())).png({palette: true}).toBuffer();
  const qrCodes = blocks
    .filter(block => block.type === 'ticket')
    .map(async ({code, qrToken}) => ({
      filename: `ticket-${code}.png`,
      cid: getQrContentId(code),
      content: await QRCode.toBuffer(qrToken, {errorCorrectionLevel: 'M', margin: 4, scale: 8}),
    }));
  return [
    {filename: 'turnout.png', cid: LOGO_CONTENT_ID, content: await logoPng},
    ...(await Promise.all(qrCodes)),
  ];
}

export async function renderEmail({
  to,
  subject,
  heading,
  blocks,
  organization,
  headers,
  attachments = [],
}: EmailMessage): Promise<OutgoingEmail> {
  const renderedBlocks = blocks.map(renderEmailBlock);
  const senderName = organization?.name ?? 'Turnout';
  const signature = organization ? `Sent by Turnout for ${organization.name}` : 'Sent by Turnout';
  const html = markup`<!doctype html>
    <html lang="en">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="only light"><title>${subject}</title></head>
    <body style="margin:0;padding:24px 12px;background:${colors.primarySurface}">
      <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0"
        style="max-width:480px;color:${colors.text};font:16px/1.5 ${FONT_FAMILY};word-break:break-word">
        <tr><td style="padding:0 8px 16px;font-size:18px;font-weight:700">
          <img src="cid:${LOGO_CONTENT_ID}" width="36" height="36" alt="" style="margin-right:8px;vertical-align:middle">
          <span style="vertical-align:middle">${senderName}</span>
        </td></tr>
        <tr><td style="padding:28px 24px 12px;border-radius:24px;background:${colors.background}">
          <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">${heading}</h1>
          ${renderedBlocks.map(block => block.html)}
        </td></tr>
        <tr><td align="center" style="padding:16px;font-size:12px;color:${colors.textMuted}">${signature}</td></tr>
      </table>
    </body>
    </html>`;
  return {
    to,
    subject,
    senderName,
    replyTo: organization?.contactEmail ?? undefined,
    headers,
    html: html.source,
    text: [heading, ...renderedBlocks.map(block => block.text), signature].join('\n\n'),
    attachments: [
      ...(await renderAttachments(blocks)),
      ...attachments.map(({filename, base64}) => ({filename, content: Buffer.from(base64, 'base64')})),
    ],
  };
}
