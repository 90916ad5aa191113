import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Receipt from 'lucide-react-native/icons/receipt';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import type {InboxNotification, NotificationKind} from '../../../domain/api/notifications';
import {formatElapsedTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconTile, type IconComponent} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {LinkedText} from '../../components/LinkedText';
import {openLinkPath} from '../../navigation/linkRequests';

const KIND_ICONS: Partial<Record<NotificationKind, IconComponent>> = {
  order: Receipt,
  refund: Undo2,
  ticket: Ticket,
  event: Calendar,
  session: Star,
  post: Megaphone,
  team: Users,
  abstract: FileText,
  fundraising: HeartHandshake,
  survey: ClipboardList,
  plan: BadgeCheck,
};

interface NotificationCardProps {
  notification: InboxNotification;
  isNew: boolean;
  currentTimeMs: number;
}

export const NotificationCard = memo(({notification, isNew, currentTimeMs}: NotificationCardProps) => {
  const {kind, title, body, linkPath, createdAt} = notification;
  // A broadcast has no screen of its own.
  const isBroadcast = kind === 'broadcast';
  return (
    <Card variant="outlined" onPress={isBroadcast ? undefined : () => openLinkPath(linkPath)}>
      <Row align="flex-start">
        <IconTile icon={KIND_ICONS[kind] ?? Bell} />
        <Column gap="xxs" grow>
          <Row gap="xs" align="flex-start">
            <AppText variant={isNew ? 'bodyBold' : 'bodyMedium'} grow>
              {title}
            </AppText>
            {isNew && <Chip label="New" tone="primary" />}
          </Row>
          {isBroadcast ? (
            <LinkedText variant="detail" text={body} />
          ) : (
            <AppText variant="detail">{body}</AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {formatElapsedTime(createdAt, currentTimeMs)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
});
