import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mic from 'lucide-react-native/icons/mic';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import type {SpeakerDetail} from '../../../domain/api/speakerPortal';
import {canRemindSpeaker, describeMissingMaterials} from '../../../domain/speakerMaterials';
import {formatCount, joinDetails} from '../../../domain/text';
import {speakerPortalApi} from '../../api/speakerPortal';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {requestConfirmation} from '../../components/confirmation';
import {SearchField} from '../../components/form/TextField';
import {Icon} from '../../components/Icon';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSearchResults} from '../../hooks/useSearchResults';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {INVITATION_STATUS_LABELS} from './SpeakerAdministration';

function getSearchText({name, email}: SpeakerDetail): string {
  return `${name} ${email ?? ''}`;
}

function SpeakerStatusRow({speaker}: {speaker: SpeakerDetail}) {
  const navigation = useAppNavigation();
  const {id: speakerId, name, photoUrl, sessions, email, invitationStatus} = speaker;
  const missingMaterials = describeMissingMaterials(speaker);
  return (
    <Card
      variant="outlined"
      onPress={() => navigation.navigate('SpeakerPortal', {speakerId, isOrganizer: true})}>
      <Row>
        <Avatar name={name} imageUrl={photoUrl} size={48} />
        <Column gap="xxs" align="flex-start" grow>
          <AppText variant="bodyBold">{name}</AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(
              formatCount(sessions.length, 'session'),
              email ? INVITATION_STATUS_LABELS[invitationStatus] : 'No email',
            )}
          </AppText>
          {missingMaterials ? (
            <Chip tone="warning" label={`Owes ${missingMaterials}`} />
          ) : (
            <Chip tone="success" icon={CircleCheck} label="Ready" />
          )}
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Card>
  );
}

function SpeakerManagement({
  eventId,
  speakers,
  onRefresh,
}: {
  eventId: string;
  speakers: SpeakerDetail[];
  onRefresh(): unknown;
}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const [searchQuery, setSearchQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'incomplete'>('all');
  const [remindSpeakers] = speakerPortalApi.useRemindSpeakersMutation();
  const matchingSpeakers = useSearchResults(speakers, searchQuery, getSearchText);
  const incompleteSpeakers = matchingSpeakers.filter(describeMissingMaterials);
  const remindableCount = speakers.filter(speaker => canRemindSpeaker(speaker, currentTimeMs)).length;
  const reminderLabel = `Remind ${formatCount(remindableCount, 'speaker')}`;
  const addAction = {
    label: 'Add a speaker',
    icon: UserPlus,
    onPress: () => navigation.navigate('SpeakerEditor', {eventId, isOrganizer: true}),
  };

  const reminder = useAsyncAction(async () => {
    const message =
      'Each gets an email about what they still owe. Speakers with no email address, or reminded in the last 24 hours, are left out.';
    if (await requestConfirmation({title: `${reminderLabel}?`, message, confirmLabel: 'Send'})) {
      const {sentCount} = await remindSpeakers({params: {id: eventId}, body: {}}).unwrap();
      showToast(`${formatCount(sentCount, 'reminder')} sent`);
    }
  }, 'inline');

  if (speakers.length === 0) {
    return (
      <Screen title="Speakers">
        <EmptyState
          icon={Mic}
          title="No speakers yet"
          message="Invite them by email, and they add their own bio and slides."
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Speakers"
      layout="fill"
      headerRight={<IconButton {...addAction} />}
      footer={
        remindableCount > 0 && <SubmitButton action={reminder} icon={BellRing} label={reminderLabel} />
      }>
      <ItemList
        data={filter === 'all' ? matchingSpeakers : incompleteSpeakers}
        keyExtractor={({id}) => id}
        onRefresh={onRefresh}
        renderItem={({item}) => <SpeakerStatusRow speaker={item} />}
        ListHeaderComponent={
          <Column>
            <SearchField label="Search speakers" value={searchQuery} onChange={setSearchQuery} />
            <SegmentedControl
              options={[
                {value: 'all', label: `All ${matchingSpeakers.length}`},
                {value: 'incomplete', label: `Still owing ${incompleteSpeakers.length}`},
              ]}
              value={filter}
              onChange={setFilter}
            />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Mic}
            title="Nobody here"
            message={searchQuery ? 'Try another name.' : 'Every bio and all slides are in.'}
          />
        }
      />
    </Screen>
  );
}

export function SpeakerManagementScreen({route}: ScreenProps<'SpeakerManagement'>) {
  const query = speakerPortalApi.useListSpeakersQuery({params: {id: route.params.eventId}});
  return (
    <QueryView query={query} screenTitle="Speakers">
      {({items}) => <SpeakerManagement {...route.params} speakers={items} onRefresh={query.refetch} />}
    </QueryView>
  );
}
