import type {Receipt} from '../../../domain/api/receipts';
import {colors} from '../../../domain/brand/colors';
import {
  formatReceiptTitle,
  getTaxStatement,
  listReceiptAmountLines,
  listReceiptDetailLines,
  type ReceiptLine,
} from '../../../domain/receipts';
import type {AppContext} from '../../context';
import {
  appendHeading,
  appendPanel,
  appendTable,
  appendText,
  type TableColumn,
} from '../../templates/pdf/blocks';
import {renderLetterheadPdf} from '../../templates/pdf/document';
import type {PdfDocument} from '../../templates/pdf/text';
import {loadLetterhead} from '../organizations/letterhead';

function appendLines(
  document: PdfDocument,
  lines: readonly ReceiptLine[],
  weight: TableColumn['weight'],
): void {
  appendTable(
    document,
    [
      {widthFraction: 0.4, size: 11, color: colors.textMuted},
      {widthFraction: 0.6, size: 11, align: 'right', weight},
    ],
    lines.map(({label, value}) => [label, value]),
  );
}

export async function renderReceiptPdf(context: AppContext, receipt: Receipt): Promise<Buffer> {
  const title = formatReceiptTitle(receipt);
  const letterhead = {
    ...(await loadLetterhead(context, receipt.event.orgId)),
    name: receipt.organizationName,
  };
  const taxStatement = getTaxStatement(receipt);
  return renderLetterheadPdf(
    {title, letterhead, label: receipt.purpose === 'donation' ? 'Donation receipt' : 'Receipt'},
    document => {
      appendText(document, title, {size: 24, weight: 'bold', marginBottom: 2});
      appendText(document, 'Thank you for your support. Please keep this receipt for your records.', {
        size: 11,
        color: colors.textMuted,
        marginBottom: 16,
      });
      appendLines(document, listReceiptDetailLines(receipt), 'regular');
      appendHeading(document, receipt.description);
      appendLines(document, listReceiptAmountLines(receipt), 'bold');
      if (taxStatement) {
        appendPanel(document, taxStatement);
      }
      if (receipt.organizationEmail) {
        appendText(document, `Questions? Write to ${receipt.organizationEmail}.`, {color: colors.textMuted});
      }
    },
  );
}
