import moment from 'moment-timezone';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {ROLE_LABELS} from '../../../domain/api/organizations';
import type {RoleChange, TeamMember} from '../../../domain/api/team';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {organizationApi} from '../../api/organizations';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {HistoryEntry} from '../../components/HistoryEntry';
import {ItemList} from '../../components/ItemList';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {describeRoleChange, getMemberName} from './describeTeam';

const VIEW_OPTIONS = [
  {value: 'members', label: 'Members'},
  {value: 'history', label: 'History'},
] as const;

function MemberRow({member}: {member: TeamMember}) {
  const navigation = useAppNavigation();
  const isCurrentUser = member.userId === useCurrentUser().id;
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? `${name} (you)` : name}
      subtitle={joinDetails(
        !member.hasSignedIn && 'Invited',
        ROLE_LABELS[member.role],
        member.eventTitle ?? 'All events',
      )}
      onPress={() => navigation.navigate('TeamMember', {orgId: member.orgId, membershipId: member.id})}
    />
  );
}

export function TeamScreen({navigation, route: {params}}: ScreenProps<'Team'>) {
  const query = organizationApi.useGetTeamQuery({params: {id: params.orgId}});
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('members');
  return (
    <Screen
      title="Team"
      layout="fill"
      footer={
        <Button
          icon={UserPlus}
          label="Invite someone"
          onPress={() => navigation.navigate('TeamMember', params)}
        />
      }>
      <QueryView query={query}>
        {({items, history}) => (
          <ItemList<TeamMember | RoleChange>
            data={view === 'members' ? items : history}
            keyExtractor={({id}) => String(id)}
            renderItem={({item}) =>
              'userId' in item ? (
                <MemberRow member={item} />
              ) : (
                <HistoryEntry
                  title={describeRoleChange(item)}
                  timeText={formatDateTime(item.createdAt, moment.tz.guess())}
                />
              )
            }
            ListHeaderComponent={<SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />}
            ListEmptyComponent={
              <EmptyState
                icon={Clock}
                title="No changes yet"
                message="Invitations and role changes are recorded here."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
