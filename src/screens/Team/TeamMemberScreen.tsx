import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import {useForm, useWatch} from 'react-hook-form';
import {
  membershipInputSchema,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  type MembershipInput,
} from '../../../domain/api/organizations';
import type {TeamMember} from '../../../domain/api/team';
import {CHECK_IN_ROLES, ROLES} from '../../../domain/roles';
import {formatDate} from '../../../domain/time';
import {useManagementOverview} from '../../api/management';
import {organizationApi} from '../../api/organizations';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RadioField} from '../../components/form/ChoiceFields';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {SelectField} from '../../components/form/SelectField';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useEditedItem} from '../../hooks/useEditedItem';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {StaffPinResetButton} from '../Kiosk/StaffPinResetButton';
import {getMemberName} from './describeTeam';

const SCREEN_TITLE = 'Team member';

function MemberForm({
  orgId,
  members,
  membershipId,
}: {
  orgId: string;
  members: TeamMember[];
  membershipId?: string;
}) {
  const navigation = useAppNavigation();
  const currentUserId = useCurrentUser().id;
  const member = useEditedItem(members, membershipId);
  const events = useManagementOverview().data?.events.filter(event => event.orgId === orgId) ?? [];
  const [createMembership] = organizationApi.useCreateMembershipMutation();
  const [updateMembership] = organizationApi.useUpdateMembershipMutation();
  const [deleteMembership] = organizationApi.useDeleteMembershipMutation();
  const form = useForm({
    resolver: zodResolver(membershipInputSchema.partial({email: true})),
    defaultValues: member
      ? {role: member.role, eventId: member.eventId}
      : {email: '', role: 'staff', eventId: null},
  });
  const selectedRole = useWatch({control: form.control, name: 'role'});
  const isOwner = members.some(({userId, role}) => userId === currentUserId && role === 'owner');
  const isCurrentUser = member?.userId === currentUserId;
  const grantableRoles = ROLES.filter(role => role !== 'sponsor' && (isOwner || role !== 'owner'));

  const sendInvitation = async (body: MembershipInput) => {
    await createMembership({params: {id: orgId}, body}).unwrap();
    showToast(`Invitation sent to ${body.email}`);
  };
  const resendAction = useAsyncAction(({email, role, eventId}: TeamMember) =>
    sendInvitation({email: email ?? '', role, eventId}),
  );

  return (
    <EntityFormScreen
      form={form}
      title={member ? SCREEN_TITLE : 'Invite someone'}
      submitLabel={member ? 'Save' : 'Send invitation'}
      saveValues={async ({email = '', role, eventId}) => {
        const body = {role, eventId: role === 'owner' ? null : eventId};
        if (!member) {
          await sendInvitation({...body, email});
        } else if (body.role !== member.role || body.eventId !== member.eventId) {
          await updateMembership({params: {id: member.id}, body}).unwrap();
        }
      }}
      removal={
        member && (isOwner || member.role !== 'owner')
          ? {
              label: isCurrentUser ? 'Leave the team' : 'Remove from team',
              confirmation: {
                title: isCurrentUser ? 'Leave the team?' : `Remove ${getMemberName(member)}?`,
                message: `Access as ${ROLE_LABELS[member.role].toLowerCase()} ends at once.`,
                confirmLabel: isCurrentUser ? 'Leave' : 'Remove',
              },
              removeEntity: () => deleteMembership({params: {id: member.id}}).unwrap(),
              onRemoved: isCurrentUser ? navigation.popToTop : undefined,
            }
          : undefined
      }>
      {member ? (
        <Card>
          <ListRow
            leading={<Avatar name={getMemberName(member)} />}
            title={getMemberName(member)}
            subtitle={member.hasSignedIn ? member.email : 'Hasn’t signed in yet'}
          />
          {!member.hasSignedIn && grantableRoles.includes(member.role) && (
            <Button
              isCompact
              variant="secondary"
              icon={Mail}
              label="Resend invitation"
              isLoading={resendAction.isRunning}
              onPress={() => resendAction.run(member)}
            />
          )}
          {member.hasSignedIn &&
            CHECK_IN_ROLES.includes(member.role) &&
            grantableRoles.includes(member.role) && (
              <StaffPinResetButton orgId={orgId} userId={member.userId} memberName={getMemberName(member)} />
            )}
        </Card>
      ) : (
        <FormField form={form} name="email">
          {field => <TextField {...field} {...EMAIL_INPUT_PROPS} autoComplete="off" label="Email" />}
        </FormField>
      )}
      {grantableRoles.includes(selectedRole) ? (
        <>
          <FormField form={form} name="role">
            {field => (
              <RadioField
                {...field}
                label="Role"
                options={grantableRoles.map(role => ({
                  value: role,
                  label: ROLE_LABELS[role],
                  description: ROLE_DESCRIPTIONS[role],
                }))}
              />
            )}
          </FormField>
          {selectedRole !== 'owner' && (
            <FormField form={form} name="eventId">
              {field => (
                <SelectField
                  {...field}
                  label="Access to"
                  options={[
                    {value: null, label: 'All events'},
                    ...events.map(({id, title, startsAt, timezone}) => ({
                      value: id,
                      label: title,
                      description: formatDate(startsAt, timezone),
                    })),
                  ]}
                />
              )}
            </FormField>
          )}
        </>
      ) : (
        <ListRow title={ROLE_LABELS[selectedRole]} subtitle={ROLE_DESCRIPTIONS[selectedRole]} />
      )}
    </EntityFormScreen>
  );
}

export function TeamMemberScreen({route: {params}}: ScreenProps<'TeamMember'>) {
  return (
    <QueryView
      query={organizationApi.useGetTeamQuery({params: {id: params.orgId}})}
      screenTitle={SCREEN_TITLE}>
      {({items}) => <MemberForm {...params} members={items} />}
    </QueryView>
  );
}
