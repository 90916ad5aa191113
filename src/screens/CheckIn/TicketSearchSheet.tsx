import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {StaffTicket} from '../../../domain/api/checkIns';
import {searchTickets} from '../../../domain/checkIn/ticketSearch';
import {formatTicketCode} from '../../../domain/codes';
import {formatCount, joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {SearchField} from '../../components/form/TextField';
import {Column, Row} from '../../components/Layout';
import {Sheet} from '../../components/Sheet';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {BadgeStatus} from '../Badges/BadgeStatus';
import {formatScanTime, getTierName} from './describeScan';
import type {StationProps} from './useCheckInStation';

/** About one screen of rows, so that a keystroke renders no more than is visible. */
const INITIAL_ROW_COUNT = 8;

function getBuyerName({buyerName, holderName}: StaffTicket): string {
  return buyerName ?? holderName;
}

function describeMatches(query: string, shownCount: number, matchCount: number): string {
  if (matchCount === 0) {
    return query.trim()
      ? 'No tickets match. Try the last name, or the name of whoever bought them.'
      : 'Type a guest’s name, the buyer’s name or a ticket code.';
  }
  return (
    formatCount(matchCount, 'ticket') + (matchCount > shownCount ? '. Keep typing to narrow it down.' : '')
  );
}

export function TicketSearchSheet({station, header, onClose}: StationProps & {onClose(): void}) {
  const [query, setQuery] = useState('');
  const [expandedQuery, setExpandedQuery] = useState('');
  const currentTimeMs = useCurrentTime();
  const {tickets, matchCount} = searchTickets(station.store.cache.entries.values(), query);

  const shownTickets = query === expandedQuery ? tickets : tickets.slice(0, INITIAL_ROW_COUNT);

  /** The sheet stays open while others of the same buyer are still to be checked in. */
  const checkInMatch = async (match: StaffTicket) => {
    const {kind} = await station.checkInTicket(match.id, 'search');
    const hasCompanions = tickets.some(
      ticket =>
        getBuyerName(ticket) === getBuyerName(match) && station.store.getTicket(ticket.id).status === 'valid',
    );
    if (kind !== 'admitted' || !hasCompanions) {
      onClose();
    }
  };

  const renderMatch = (item: StaffTicket, index: number) => {
    const {status, checkedInAt} = station.store.getTicket(item.id);
    const isCheckedIn = status === 'checked_in' && checkedInAt !== null;
    return (
      <Column key={index} gap="xxs">
        <Row>
          <Column gap="none" grow>
            <AppText variant="bodyMedium">{item.holderName}</AppText>
            <AppText variant="detail" color="textMuted">
              {joinDetails(
                getTierName(header, item),
                formatTicketCode(item.code),
                item.buyerName && `Bought by ${item.buyerName}`,
              )}
            </AppText>
            {isCheckedIn && (
              <AppText
                variant="label"
                color="success">{`Checked in at ${formatScanTime(checkedInAt, header.event.timezone, currentTimeMs)}`}</AppText>
            )}
          </Column>
          {status === 'valid' && <Button isCompact label="Check in" onPress={() => checkInMatch(item)} />}
          {status === 'void' && <Chip tone="danger" label="Void" />}
          {isCheckedIn && (
            <IconButton
              icon={Printer}
              label={`Print badge for ${item.holderName}`}
              onPress={() => station.printBadge(item.id)}
            />
          )}
        </Row>
        {isCheckedIn && <BadgeStatus ticketId={item.id} hidesSuccess onPrint={station.printBadge} />}
      </Column>
    );
  };

  return (
    <Sheet title="Find a guest" layout="fill" onClose={onClose}>
      <Column gap="xs" style={styles.header}>
        <SearchField
          autoFocus
          label="Name, buyer or code"
          maxLength={100}
          value={query}
          onChange={setQuery}
        />
        <AppText aria-live="polite" variant="detail" color="textMuted">
          {describeMatches(query, tickets.length, matchCount)}
        </AppText>
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.matches}>
        {shownTickets.map(renderMatch)}
        {shownTickets.length < tickets.length && (
          <Button variant="text" label="Show more" onPress={() => setExpandedQuery(query)} />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_GUTTER},
  matches: {gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.md},
});
