import type {FlashListRef} from '@shopify/flash-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {groupByKeys} from '../../../domain/collections';
import {findDoubleBookings} from '../../../domain/program/doubleBookings';
import type {IndexedSession, ProgramIndex} from '../../../domain/program/programIndex';
import {formatTimeAndRoom} from '../../../domain/program/sessionText';
import {formatCount, joinDetails} from '../../../domain/text';
import {useScheduleItemCounts} from '../../api/programEditor';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import type {ChipProps} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {SessionCard} from '../../components/program/SessionCard';
import {SessionMenu} from './SessionMenu';

interface EditableSessionListProps {
  program: ProgramIndex;
  sessions: readonly IndexedSession[];
  /** When it is not empty, each session names its day. A change returns the list to its start. */
  query: string;
  onPressSession(session: IndexedSession): void;
  onRefresh(): unknown;
}

export function EditableSessionList({
  program,
  sessions,
  query,
  onPressSession,
  onRefresh,
}: EditableSessionListProps) {
  const scheduleItemCounts = useScheduleItemCounts(program.event.id);
  const listRef = useRef<FlashListRef<IndexedSession>>(null);
  useLayoutEffect(() => listRef.current?.scrollToTop({animated: false}), [query]);
  const [menuSession, setMenuSession] = useState<IndexedSession>();
  const doubleBookingsBySessionId = useMemo(
    () => groupByKeys(findDoubleBookings(program.sessions), booking => booking.sessions.map(({id}) => id)),
    [program],
  );
  const doubleBookedCount = sessions.filter(({id}) => doubleBookingsBySessionId.has(id)).length;

  const renderSession = (session: IndexedSession) => {
    const scheduleItemCount = scheduleItemCounts?.[session.id] ?? 0;
    const warningChips = (['room', 'speaker'] as const)
      .filter(type =>
        doubleBookingsBySessionId.get(session.id)?.some(({resourceType}) => resourceType === type),
      )
      .map((type): ChipProps => ({label: `Double-booked ${type}`, tone: 'warning', icon: TriangleAlert}));
    return (
      <SessionCard
        session={session}
        details={joinDetails(query && session.dayText, formatTimeAndRoom(session))}
        chips={[
          ...warningChips,
          scheduleItemCount > 0 && {label: `${scheduleItemCount} starred`, tone: 'accent', icon: Star},
        ]}
        trailing={
          <IconButton
            variant="mutedText"
            icon={EllipsisVertical}
            label={`Actions for ${session.title}`}
            onPress={() => setMenuSession(session)}
          />
        }
        onPress={() => onPressSession(session)}
      />
    );
  };

  return (
    <>
      {/* Without `keyExtractor`, rows are recycled by index and keep their reading order during a search. */}
      <ItemList
        ref={listRef}
        data={sessions}
        onRefresh={onRefresh}
        renderItem={({item}) => renderSession(item)}
        ListHeaderComponent={
          doubleBookedCount > 0 ? (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={`${formatCount(doubleBookedCount, 'session has', 'sessions have')} a double-booked room or speaker.`}
            />
          ) : null
        }
      />
      {menuSession && (
        <SessionMenu
          duplicateNavigation="push"
          session={menuSession}
          onClose={() => setMenuSession(undefined)}
        />
      )}
    </>
  );
}
