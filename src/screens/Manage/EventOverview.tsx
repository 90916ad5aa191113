import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {CHECK_IN_ROLES, hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {joinDetails} from '../../../domain/text';
import {formatShortEventDays} from '../../../domain/time';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EventCover} from '../../components/EventCover';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {EventStatisticTiles} from './EventStatisticTiles';
import {groupEventTools} from './eventTools';
import {getEventStatusChip} from './getEventStatusChip';
import {PayoutNotice} from './PayoutNotice';
import {PublishChecklist} from './PublishChecklist';
import {SecondaryToolGrid} from './SecondaryToolGrid';
import {useCanManageOrganization} from './useOrganizerOrganizations';

/** An event's dashboard: its figures and the tools of the viewer's roles. */
export const EventOverview = memo(({event}: {event: EventDetail}) => {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const isOrganizer = hasAnyRole(event.viewerRoles, ORGANIZER_ROLES);
  const {mainTools, secondaryTools} = groupEventTools(
    event,
    useCanManageOrganization(event.orgId),
    currentTimeMs,
  );
  return (
    <Column>
      <EventCover
        event={event}
        minHeight={150}
        chip={getEventStatusChip(event, currentTimeMs)}
        subtitle={joinDetails(formatShortEventDays(event, currentTimeMs), `Code ${event.code}`)}
      />
      {event.viewerRoles.length === 0 && <Banner message="You’re not on this event’s team." />}
      {isOrganizer && event.status === 'draft' && <PublishChecklist event={event} />}
      {isOrganizer && event.status === 'published' && <PayoutNotice event={event} />}
      {event.status !== 'draft' && hasAnyRole(event.viewerRoles, CHECK_IN_ROLES) && (
        <EventStatisticTiles event={event} isOrganizer={isOrganizer} />
      )}
      {mainTools
        .filter(tool => tool.isPrimary && event.status === 'published')
        .map(({title, icon, openScreen}) => (
          <Button key={title} label={title} icon={icon} onPress={() => openScreen(navigation, event)} />
        ))}
      <Row wrap gap="xl" align="flex-start">
        <Column gap="xs" style={styles.toolGroup}>
          {mainTools
            .filter(tool => !tool.isPrimary)
            .map(({title, icon, openScreen, Badge}) => (
              <ListRow
                key={title}
                title={title}
                icon={icon}
                trailing={Badge && <Badge event={event} />}
                onPress={() => openScreen(navigation, event)}
              />
            ))}
        </Column>
        {secondaryTools.length > 0 && (
          <Column style={styles.toolGroup}>
            <SecondaryToolGrid event={event} tools={secondaryTools} />
          </Column>
        )}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({toolGroup: {flexGrow: 1, flexShrink: 1, flexBasis: 290}});
