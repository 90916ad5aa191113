import {colors} from '../../domain/brand/colors';
import {formatTicketCode} from '../../domain/codes';
import {splitTextLinks} from '../../domain/textLinks';
import {markup, type Markup} from './markup';

interface EmailTableRow {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** An email's body as data, from which both the HTML part and the text part are rendered. */
export type EmailBlock =
  | {type: 'paragraph'; text: string; hasLinks?: boolean}
  | {type: 'footnote'; text: string; link?: {label: string; url: string}}
  | {type: 'button'; label: string; url: string}
  | {type: 'code'; code: string}
  | {type: 'table'; title: string; rows: EmailTableRow[]}
  | {
      type: 'ticket';
      holderName: string;
      tierName: string;
      code: string;
      qrToken: string;
      passUrl: string | null;
    };

interface RenderedBlock {
  html: Markup;
  text: string;
}

export function getQrContentId(ticketCode: string): string {
  return `ticket-${ticketCode}@turnout`;
}

function renderLines(text: string): Markup[] {
  return text.split('\n').map((line, index) => markup`${index > 0 && markup`<br>`}${line}`);
}

function renderLinkedText(text: string): Markup[] {
  return splitTextLinks(text).flatMap(span =>
    span.url
      ? markup`<a href="${span.url}" style="color:${colors.textAccent}">${span.text}</a>`
      : renderLines(span.text),
  );
}

function renderTableRow({label, value, isEmphasized}: EmailTableRow): Markup {
  const cellStyle = `padding:8px 0;border-top:1px solid ${colors.border};vertical-align:top;font-size:14px;font-weight:${isEmphasized ? 700 : 400}`;
  return markup`<tr>
    <td style="${cellStyle};min-width:72px;color:${isEmphasized ? colors.text : colors.textMuted}">${label}</td>
    <td align="right" style="${cellStyle};padding-left:16px">${renderLines(value)}</td>
  </tr>`;
}

function renderWalletButton(passUrl: string): Markup {
  return markup`<a href="${passUrl}" style="display:block;margin-top:16px;padding:12px;border-radius:14px;
    background:${colors.black};color:${colors.textInverse};font-weight:500;text-decoration:none">Add to Wallet</a>`;
}

export function renderEmailBlock(block: EmailBlock): RenderedBlock {
  switch (block.type) {
    case 'paragraph':
      return {
        text: block.text,
        html: markup`<p style="margin:0 0 20px">${(block.hasLinks ? renderLinkedText : renderLines)(block.text)}</p>`,
      };
    case 'footnote':
      return {
        text: block.link ? `${block.text} ${block.link.label}: ${block.link.url}` : block.text,
        html: markup`<p style="margin:0 0 12px;font-size:14px;color:${colors.textMuted}">${block.text}
          ${block.link && markup`<a href="${block.link.url}" style="color:${colors.textAccent}">${block.link.label}</a>`}</p>`,
      };
    case 'button':
      return {
        text: `${block.label}: ${block.url}`,
        html: markup`<a href="${block.url}" style="display:block;margin:0 0 20px;padding:14px;border-radius:14px;
          background:${colors.primary};color:${colors.text};font-weight:700;text-align:center;text-decoration:none">${block.label}</a>`,
      };
    case 'code':
      return {
        text: block.code,
        html: markup`<p style="margin:0 0 20px;padding:14px;border-radius:14px;background:${colors.primarySurface};
          font-size:28px;font-weight:700;letter-spacing:8px;text-align:center">${block.code}</p>`,
      };
    case 'table':
      return {
        text: [block.title, ...block.rows.map(({label, value}) => `${label}: ${value}`)].join('\n'),
        html: markup`<h2 style="margin:0 0 8px;font-size:16px">${block.title}</h2>
          <table width="100%" cellspacing="0" style="margin:0 0 20px">${block.rows.map(renderTableRow)}</table>`,
      };
    case 'ticket':
      return {
        text:
          `${block.holderName} (${block.tierName}): ticket ${formatTicketCode(block.code)}` +
          (block.passUrl ? `\nAdd to Wallet: ${block.passUrl}` : ''),
        html: markup`<div style="margin:0 0 20px;padding:20px;border:1px dashed ${colors.borderStrong};border-radius:16px;text-align:center">
          <div style="font-size:18px;font-weight:700">${block.holderName}</div>
          <div style="font-size:14px;color:${colors.textMuted}">${block.tierName}</div>
          <img src="cid:${getQrContentId(block.code)}" width="212" height="212" alt="QR code of this ticket" style="display:block;margin:4px auto">
          <div style="font-weight:700;letter-spacing:3px">${formatTicketCode(block.code)}</div>
          ${block.passUrl && renderWalletButton(block.passUrl)}
        </div>`,
      };
  }
}
