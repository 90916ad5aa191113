import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {Sponsor} from '../../../domain/api/sponsors';
import {sponsorApi} from '../../api/sponsors';
import {Avatar} from '../../components/Avatar';
import {Button, IconButton} from '../../components/Button';
import {Section} from '../../components/Card';
import {requestConfirmation} from '../../components/confirmation';
import {InvitationSheet} from '../../components/InvitationSheet';
import {ListRow} from '../../components/ListRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../store/hooks';

export function SponsorReps({sponsor, isOrganizer}: {sponsor: Sponsor; isOrganizer: boolean}) {
  const user = useCurrentUser();
  const [isInviting, setIsInviting] = useState(false);
  const [inviteRep] = sponsorApi.useInviteSponsorRepMutation();
  const [removeRep] = sponsorApi.useRemoveSponsorRepMutation();
  const removal = useAsyncAction(async (repId: string, repName: string) => {
    const message = `They lose access to ${sponsor.name}. Leads they scanned stay on the list.`;
    if (
      await requestConfirmation({
        title: `Remove ${repName}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      await removeRep({params: {id: sponsor.id, repId}}).unwrap();
    }
  });
  return (
    <Section title="Reps">
      {sponsor.reps.map(({id, userId, name, email, hasSignedIn, isPayer}) => {
        const repName = name || email || 'Rep';
        const isRemovable = isOrganizer || (!isPayer && userId !== user.id);
        return (
          <ListRow
            key={id}
            leading={<Avatar name={repName} />}
            title={repName}
            subtitle={hasSignedIn ? email : 'Invited'}
            trailing={
              isRemovable && (
                <IconButton
                  icon={X}
                  variant="mutedText"
                  label={`Remove ${repName}`}
                  onPress={() => removal.run(id, repName)}
                />
              )
            }
          />
        );
      })}
      <Button variant="secondary" icon={UserPlus} label="Invite a rep" onPress={() => setIsInviting(true)} />
      {isInviting && (
        <InvitationSheet
          title="Invite a rep"
          hint={`Reps can ${sponsor.leadScanning ? 'scan and export leads, ' : ''}edit the profile and invite others.`}
          onInvite={email => inviteRep({params: {id: sponsor.id}, body: {email}}).unwrap()}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Section>
  );
}
