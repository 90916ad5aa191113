import type {Order} from '../../../domain/api/orders';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {formatPrice} from '../../../domain/money';
import {listPriceLines} from '../../../domain/priceLines';
import {formatDate} from '../../../domain/time';
import type {Transaction} from '../../context';
import type {EmailBlock} from '../../templates/emailBlocks';
import {buildLeadNoticeBlocks} from '../leadSharing/notices';
import {findEmailOrganization} from '../notifications/queries';
import {enqueueEmails} from '../outbox/service';
import {buildOpenAppBlock} from '../system/appLinks';
import {buildEventBlock, buildJoinBlocks, buildTicketBlock} from '../tickets/emailBlocks';
import {listOrderTickets} from '../tickets/queries';
import {getOrder} from './queries';

function buildReceiptBlock(order: Order): EmailBlock {
  const totalLabel = order.paymentMethod
    ? `Paid by ${PAYMENT_METHOD_LABELS[order.paymentMethod].toLowerCase()}`
    : 'Total';
  return {
    type: 'table',
    title: 'Receipt',
    rows: [
      {label: 'Order', value: order.reference},
      {label: 'Date', value: formatDate(order.paidAt ?? order.createdAt, order.event.timezone)},
      ...listPriceLines(order),
      {label: totalLabel, value: formatPrice(order.totalCents, order.currency), isEmphasized: true},
    ],
  };
}

/** Queues the buyer's email with the receipt and the QR code of each valid ticket that they still hold. */
export async function sendOrderConfirmation(transaction: Transaction, orderId: string): Promise<void> {
  const {db, config} = transaction;
  const order = await getOrder(db, orderId);
  if (!order.buyerEmail) {
    return;
  }
  const tickets = (await listOrderTickets(db, orderId)).filter(
    ticket => ticket.isHeldByBuyer && ticket.status !== 'void',
  );
  const joinBlocks = await buildJoinBlocks(transaction, order.eventId, order.userId);
  await enqueueEmails(transaction, [
    {
      to: order.buyerEmail,
      subject: `Your ${order.qty === 1 ? 'ticket' : 'tickets'} for ${order.event.title}`,
      heading: 'You’re going!',
      organization: await findEmailOrganization(db, order.eventId),
      blocks: [
        {
          type: 'paragraph',
          text:
            joinBlocks.length > 0 && !order.event.address
              ? 'When it starts, join from this email or from your ticket in the Turnout app.'
              : 'Show the QR code at the door, from this email or in the Turnout app, where it also works offline.',
        },
        buildEventBlock(order.event),
        ...joinBlocks,
        ...tickets.map(ticket => buildTicketBlock(transaction, ticket)),
        buildOpenAppBlock(config, `orders/${order.id}`),
        ...(await buildLeadNoticeBlocks(transaction, order.eventId, order.userId)),
        buildReceiptBlock(order),
      ],
    },
  ]);
}
