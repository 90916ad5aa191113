import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type {EventDetail} from '../../../domain/api/events';
import {buildEventUrl} from '../../../domain/codes';
import {useEvent} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Divider, Row} from '../../components/Layout';
import {QrCodeImage} from '../../components/QrCodeImage';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useShareEvent} from '../../hooks/useShareEvent';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';

const SCREEN_TITLE = 'Share event';

function EventLinks({event}: {event: EventDetail}) {
  const {clipboard, serverUrl} = useServices();
  const shareEvent = useShareEvent(event);
  const eventUrl = buildEventUrl(serverUrl, event.code);
  const copyAction = useAsyncAction(async (text: string) => {
    await clipboard.writeText(text);
    showToast('Copied');
  });
  const renderCopyRow = (label: string, text: string, variant: 'title' | 'bodyMedium') => (
    <Row>
      <Column gap="none" grow>
        <AppText variant="detail" color="textMuted">
          {label}
        </AppText>
        <AppText selectable variant={variant}>
          {text}
        </AppText>
      </Column>
      <IconButton icon={Copy} label={`Copy ${label.toLowerCase()}`} onPress={() => copyAction.run(text)} />
    </Row>
  );
  return (
    <Screen
      variant="ticket"
      title={SCREEN_TITLE}
      footer={<Button icon={Share2} label="Share link" onPress={shareEvent} />}>
      {event.status === 'draft' && (
        <Banner tone="warning" message="This link works for everyone once the event is published." />
      )}
      <Card variant="outlined">
        <Column align="center" gap="xxs">
          <AppText variant="title" align="center">
            {event.title}
          </AppText>
          <AppText variant="detail" color="textMuted" align="center">
            Scan with a phone’s camera to register
          </AppText>
          <QrCodeImage value={eventUrl} size={240} label="QR code of the event link" />
        </Column>
        <Divider />
        {renderCopyRow('Event code', event.code, 'title')}
        {renderCopyRow('Link', eventUrl, 'bodyMedium')}
      </Card>
    </Screen>
  );
}

export function ShareEventScreen({route}: ScreenProps<'ShareEvent'>) {
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => <EventLinks event={event} />}
    </QueryView>
  );
}
