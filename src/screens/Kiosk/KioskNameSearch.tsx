import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {StaffTicket} from '../../../domain/api/checkIns';
import {searchKioskTickets} from '../../../domain/checkIn/ticketSearch';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {SearchField} from '../../components/form/TextField';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {SCREEN_GUTTER, sizes} from '../../constants/theme';
import {getTierName} from '../CheckIn/describeScan';
import type {StationProps} from '../CheckIn/useCheckInStation';

export function KioskNameSearch({
  station,
  header,
  onActivity,
  onCheckIn,
}: StationProps & {onActivity(): void; onCheckIn(): void}) {
  const [query, setQuery] = useState('');
  const changeQuery = (text: string) => {
    onActivity();
    setQuery(text);
  };

  const renderMatch = ({item}: {item: StaffTicket}) => (
    <Card variant="outlined">
      <ListRow
        title={item.holderName}
        subtitle={getTierName(header, item)}
        trailing={
          station.store.getTicket(item.id).checkedInAt ? (
            <Chip tone="success" label="Checked in" />
          ) : (
            <Button
              label="Check me in"
              onPress={() => station.checkInTicket(item.id, 'kiosk_name').then(onCheckIn)}
            />
          )
        }
      />
    </Card>
  );

  return (
    <Column grow gap="none" style={styles.content}>
      <Column style={styles.field}>
        <SearchField
          autoFocus
          autoComplete="off"
          autoCapitalize="words"
          label="Your first and last name"
          maxLength={100}
          value={query}
          onChange={changeQuery}
        />
      </Column>
      <ItemList
        data={searchKioskTickets(station.store.cache.entries.values(), query)}
        keyExtractor={ticket => ticket.id}
        renderItem={renderMatch}
        ListEmptyComponent={
          <AppText color="textMuted" align="center">
            Type your full name as it appears on your ticket. If it doesn’t show up, a member of our team can
            help.
          </AppText>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {width: '100%', maxWidth: sizes.narrowContent, alignSelf: 'center'},
  field: {paddingHorizontal: SCREEN_GUTTER},
});
