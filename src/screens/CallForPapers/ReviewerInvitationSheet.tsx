import {organizationApi} from '../../api/organizations';
import {InvitationSheet} from '../../components/InvitationSheet';
import type {ScreenParams} from '../../navigation/types';

export function ReviewerInvitationSheet({
  eventId,
  orgId,
  onClose,
}: ScreenParams['Reviewers'] & {onClose(): void}) {
  const [createMembership] = organizationApi.useCreateMembershipMutation();
  return (
    <InvitationSheet
      title="Invite a reviewer"
      hint="They see this event’s abstracts without the authors’ names."
      onInvite={email =>
        createMembership({params: {id: orgId}, body: {email, role: 'reviewer', eventId}}).unwrap()
      }
      onClose={onClose}
    />
  );
}
