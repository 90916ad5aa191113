import {memo} from 'react';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {isHeldTicket, type ListedTicket} from '../../../domain/api/tickets';
import {formatTicketCode} from '../../../domain/codes';
import {formatDateTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {EventCover} from '../../components/EventCover';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {QrCodeImage} from '../../components/QrCodeImage';
import {StatusMessage} from '../../components/StateViews';
import {TICKET_STATUS_CHIPS} from '../../components/statusChips';
import {colors, radii, shadows, spacing} from '../../constants/theme';

const MAX_QR_SIZE = 272;
/** The QR code with its two lines of text, so that every page has the same height. */
const BODY_HEIGHT = MAX_QR_SIZE + 46;
const MAX_LARGE_NAME_LENGTH = 28;
const NOTCH_RADIUS = 13;

function PerforationLine({width}: {width: number}) {
  return (
    <Svg width={width} height={2 * NOTCH_RADIUS}>
      <Line
        x1={spacing.lg}
        x2={width - spacing.lg}
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      {[0, width].map(x => (
        <Circle key={x} cx={x} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.primarySurface} />
      ))}
    </Svg>
  );
}

interface TicketCardProps {
  ticket: ListedTicket;
  width: number;
  isStored: boolean;
}

/** The part below the perforation: the QR code, or why there is none. */
function TicketCardBody({ticket, width, isStored}: TicketCardProps) {
  const isEventCancelled = ticket.event.status === 'cancelled';
  if (ticket.status === 'void' || isEventCancelled) {
    return (
      <View style={styles.notice}>
        <StatusMessage
          icon={Ban}
          tone="danger"
          title="No longer valid"
          message={isEventCancelled ? 'The event was cancelled.' : 'This ticket was cancelled or refunded.'}
        />
      </View>
    );
  }
  if (!isHeldTicket(ticket)) {
    return (
      <Column gap="xs" style={styles.notice}>
        <StatusMessage
          icon={MailCheck}
          title="Sent to your guest"
          message={ticket.recipientEmail ? 'Their QR code went to' : 'They have since closed their account.'}
        />
        <AppText selectable variant="bodyMedium" align="center">
          {ticket.recipientEmail}
        </AppText>
      </Column>
    );
  }
  return (
    <Column align="center" gap="none">
      <QrCodeImage
        value={ticket.qrToken}
        size={Math.min(MAX_QR_SIZE, width)}
        label={`QR code for ${ticket.holderName}`}
      />
      <AppText selectable variant="bodyBold" style={styles.code}>
        {formatTicketCode(ticket.code)}
      </AppText>
      <Row gap="xs" style={styles.storageNotice}>
        <Icon icon={isStored ? CloudOff : TriangleAlert} size={16} color="textMuted" />
        <AppText variant="detail" color="textMuted" style={styles.storageText}>
          {isStored ? 'Saved on this phone. Works offline.' : 'Not saved on this phone. Free up some space.'}
        </AppText>
      </Row>
    </Column>
  );
}

export const TicketCard = memo(
  ({ticket, width, isStored, hasCoverBackground}: TicketCardProps & {hasCoverBackground: boolean}) => {
    const {event} = ticket;
    return (
      <View style={[styles.card, {width}]}>
        <EventCover
          event={event}
          minHeight={112}
          isRounded={false}
          hasBackground={hasCoverBackground}
          subtitle={formatDateTime(event.startsAt, event.timezone)}
        />
        <Row style={styles.holder}>
          <Column gap="none" grow>
            <AppText variant={ticket.holderName.length > MAX_LARGE_NAME_LENGTH ? 'bodyBold' : 'title'}>
              {ticket.holderName}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {ticket.tierName}
            </AppText>
          </Column>
          <Chip {...TICKET_STATUS_CHIPS[event.status === 'cancelled' ? 'void' : ticket.status]} />
        </Row>
        <PerforationLine width={width} />
        <TicketCardBody ticket={ticket} width={width} isStored={isStored} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    paddingBottom: spacing.md,
    borderRadius: radii.imageCard,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  holder: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  code: {letterSpacing: 3},
  storageNotice: {maxWidth: '90%', marginTop: spacing.xxs},
  storageText: {flexShrink: 1},
  notice: {minHeight: BODY_HEIGHT, justifyContent: 'center', padding: spacing.xl},
});
