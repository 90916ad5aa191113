import SearchX from 'lucide-react-native/icons/search-x';
import {ScrollView} from 'react-native';
import {filterSessions, type SessionFilter} from '../../../domain/program/search';
import {moveEndedSessionsLast} from '../../../domain/program/sessionStatus';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/StateViews';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useProgramContext} from './programContext';

interface NoSessionsFoundProps {
  filter: SessionFilter;
  onSelectDay(dayKey: string): void;
  onClearFilters(): void;
}

/** Offers another day on which `filter` has matches, else to clear the track and room. */
export function NoSessionsFound({filter, onSelectDay, onClearFilters}: NoSessionsFoundProps) {
  const {index} = useProgramContext();
  const [otherMatch] = moveEndedSessionsLast(filterSessions(index.sessions, filter), useCurrentInstant());
  const clearAction: ButtonProps | undefined =
    filter.trackId || filter.roomId
      ? {label: 'Clear filters', variant: 'secondary', onPress: onClearFilters}
      : undefined;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={SearchX}
        title="No sessions found"
        message={
          filter.query
            ? `Nothing matches “${filter.query}”. Try a speaker’s name or a shorter word.`
            : `Nothing ${otherMatch ? 'on this day ' : ''}matches your filters.`
        }
        action={
          otherMatch
            ? {label: `Show ${otherMatch.dayText}`, onPress: () => onSelectDay(otherMatch.dayKey)}
            : clearAction
        }
      />
    </ScrollView>
  );
}
