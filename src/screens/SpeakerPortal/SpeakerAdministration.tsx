import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type {SpeakerDetail, SpeakerPortal} from '../../../domain/api/speakerPortal';
import {canRemindSpeaker, describeMissingMaterials} from '../../../domain/speakerMaterials';
import {formatCount} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {programEditorApi} from '../../api/programEditor';
import {speakerPortalApi} from '../../api/speakerPortal';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {requestConfirmation} from '../../components/confirmation';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';

export const INVITATION_STATUS_LABELS: Record<SpeakerDetail['invitationStatus'], string> = {
  none: 'Not invited',
  invited: 'Invited',
  joined: 'Has access',
};

/** The organizer's actions on a speaker. */
export function SpeakerAdministration({speaker}: {speaker: SpeakerPortal}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const {id, eventId, name, email, sessions, invitationStatus, remindedAt} = speaker;
  const [inviteSpeaker] = speakerPortalApi.useInviteSpeakerMutation();
  const [remindSpeakers] = speakerPortalApi.useRemindSpeakersMutation();
  const [deleteSpeaker] = programEditorApi.useDeleteSpeakerMutation();

  const invitation = useAsyncAction(async () => {
    await inviteSpeaker({params: {id}}).unwrap();
    showToast('Invitation sent');
  });
  const reminder = useAsyncAction(async () => {
    await remindSpeakers({params: {id: eventId}, body: {speakerId: id}}).unwrap();
    showToast('Reminder sent');
  });
  const removal = useAsyncAction(async () => {
    const message = `Their bio is deleted and they are taken off ${formatCount(sessions.length, 'session')}.`;
    if (
      await requestConfirmation({
        title: `Remove ${name}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      await deleteSpeaker({params: {id}}).unwrap();
      navigation.goBack();
    }
  });

  return (
    <Section
      title="Speaker portal"
      trailing={
        <Chip
          label={INVITATION_STATUS_LABELS[invitationStatus]}
          tone={invitationStatus === 'joined' ? 'success' : 'neutral'}
        />
      }>
      <ListRow
        icon={Mail}
        title={invitationStatus === 'none' ? 'Invite by email' : 'Send the invitation again'}
        subtitle={email ?? 'Add an email address first'}
        onPress={
          email
            ? invitation.run
            : () => navigation.navigate('SpeakerEditor', {eventId, speakerId: id, isOrganizer: true})
        }
      />
      {canRemindSpeaker(speaker, currentTimeMs) && (
        <ListRow
          icon={BellRing}
          title="Send a reminder"
          subtitle={`About their ${describeMissingMaterials(speaker)}`}
          onPress={reminder.run}
        />
      )}
      {remindedAt && (
        <AppText variant="detail" color="textMuted">
          Last reminded {formatDateTime(remindedAt, speaker.event.timezone)}
        </AppText>
      )}
      <ListRow icon={Trash} tone="danger" title="Remove speaker" onPress={removal.run} />
    </Section>
  );
}
