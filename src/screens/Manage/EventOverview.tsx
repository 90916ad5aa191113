import {memo} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import {CHECK_IN_ROLES, hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {joinDetails} from '../../../domain/text';
import {formatShortEventDays} from '../../../domain/time';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EventCover} from '../../components/EventCover';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {EventStatisticTiles} from './EventStatisticTiles';
import {EVENT_TOOLS} from './eventTools';
import {getEventStatusChip} from './getEventStatusChip';
import {PayoutNotice} from './PayoutNotice';
import {PublishChecklist} from './PublishChecklist';

/** An event's dashboard: its figures and the tools of the viewer's roles. */
export const EventOverview = memo(({event}: {event: EventDetail}) => {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const isOrganizer = hasAnyRole(event.viewerRoles, ORGANIZER_ROLES);
  const tools = EVENT_TOOLS.filter(tool => hasAnyRole(event.viewerRoles, tool.roles));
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
      {tools
        .filter(tool => tool.isPrimary && event.status === 'published')
        .map(({title, icon, openScreen}) => (
          <Button key={title} label={title} icon={icon} onPress={() => openScreen(navigation, event)} />
        ))}
      <Column gap="xs">
        {tools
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
    </Column>
  );
});
