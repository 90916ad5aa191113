import {useIsFocused} from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Presentation from 'lucide-react-native/icons/presentation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {isRunningSession} from '../../../domain/program/sessionStatus';
import {
  describeForeignZone,
  formatSessionDuration,
  formatTimeAndRoom,
  formatTimeRange,
  formatTimeUntil,
} from '../../../domain/program/sessionText';
import {findConflictingSessions} from '../../../domain/schedule/conflicts';
import {formatCount, joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {ActionBanner, Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {getColorStyle} from '../../components/createStyleGetter';
import {Column, Row} from '../../components/Layout';
import {LinkedText} from '../../components/LinkedText';
import {ListRow} from '../../components/ListRow';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch, useIsForeground} from '../../store/hooks';
import {markSessionsSeen} from '../../store/scheduleThunks';
import {useProgramContext} from './programContext';
import {RelatedSessions, SpeakerSection} from './SessionSections';
import {useScheduleStatus} from './useScheduleStatus';

/** Showing a change here counts as seeing it; its banner stays until the user leaves. */
function SessionNotices({session}: {session: IndexedSession}) {
  const dispatch = useAppDispatch();
  const {resolveConflict} = useProgramContext();
  const {unseenChange, conflictingSessions} = useScheduleStatus(session);
  const [shownChange, setShownChange] = useState(unseenChange);
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  useEffect(() => {
    if (unseenChange && isVisible) {
      setShownChange(unseenChange);
      dispatch(markSessionsSeen([session])).catch(console.warn);
    }
  }, [dispatch, isVisible, session, unseenChange]);

  if (session.isCancelled) {
    return <Banner tone="danger" icon={Ban} message="This session was cancelled." />;
  }
  return (
    <>
      {shownChange ? <Banner icon={ArrowRightLeft} message={shownChange} /> : null}
      {conflictingSessions.length > 0 && (
        <ActionBanner
          tone="warning"
          icon={TriangleAlert}
          message={`Overlaps ${formatCount(conflictingSessions.length, 'starred session')}`}
          actionLabel="Choose"
          onPress={() => resolveConflict([session, ...conflictingSessions])}
        />
      )}
    </>
  );
}

export function SessionDetails({session}: {session: IndexedSession}) {
  const navigation = useAppNavigation();
  const {index} = useProgramContext();
  const now = useCurrentInstant();
  const {eventId, title, track, room, description, slidesUrl, dayKey} = session;
  const hasPin = index.mapImage !== null && room?.mapX !== null;
  return (
    <Column gap="lg">
      <Column gap="xxs">
        {track && (
          <AppText variant="labelBold" style={[styles.track, getColorStyle(track.color)]}>
            {track.name}
          </AppText>
        )}
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {isRunningSession(session, now) && (
          <Row>
            <Chip tone="primary" label={`Happening now · ${formatTimeUntil(session.endsAt, now)} left`} />
          </Row>
        )}
      </Column>
      <Column gap="xs">
        <SessionNotices session={session} />
        <Card>
          <ListRow
            icon={Clock}
            title={formatTimeRange(session)}
            subtitle={joinDetails(
              session.dayText,
              formatSessionDuration(session),
              describeForeignZone(index),
            )}
          />
          {room && (
            <ListRow
              icon={MapPin}
              title={room.name}
              subtitle={hasPin ? 'Show on the map' : 'What’s on in this room'}
              onPress={() => navigation.navigate('VenueMap', {eventId, roomId: room.id, dayKey}, {pop: true})}
            />
          )}
          {slidesUrl ? (
            <ListRow
              icon={Presentation}
              title="Slides"
              subtitle="Read or save the PDF"
              onPress={() =>
                navigation.navigate('PdfViewer', {title: 'Slides', path: slidesUrl, fileName: `${title}.pdf`})
              }
            />
          ) : null}
        </Card>
      </Column>
      {description ? <LinkedText text={description} /> : null}
      <SpeakerSection session={session} />
      <RelatedSessions
        title="At the same time"
        sessions={findConflictingSessions({...session, isCancelled: false}, index.sessions)}
        formatDetails={formatTimeAndRoom}
      />
    </Column>
  );
}

const styles = StyleSheet.create({track: {textTransform: 'uppercase'}});
