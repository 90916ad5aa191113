import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {type RegistrationCount, type RegistrationFilter} from '../../../domain/api/registrations';
import type {TicketTier} from '../../../domain/api/tiers';
import {ORDER_STATUSES} from '../../../domain/orderTransitions';
import {sumRegistrationCounts} from '../../../domain/registrationSearch';
import {ORDER_STATUS_LABELS} from '../../../domain/statusLabels';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text';
import {FilterChip} from '../../components/Chip';
import {OptionSheet} from '../../components/form/SelectField';
import {SearchField} from '../../components/form/TextField';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';

interface RegistrationFiltersProps {
  filter: RegistrationFilter;
  counts: readonly RegistrationCount[];
  tiers: readonly TicketTier[];
  onChange(changes: RegistrationFilter): void;
}

export function RegistrationFilters({filter, counts, tiers, onChange}: RegistrationFiltersProps) {
  const [isChoosingTier, setIsChoosingTier] = useState(false);
  // An archived tier appears only in the counts.
  const tierNames = new Map([
    ...tiers.map(({id, name}) => [id, name] as const),
    ...counts.map(({tierId, tierName}) => [tierId, tierName] as const),
  ]);
  const getTierName = (tierId = '') => tierNames.get(tierId) ?? 'All tickets';
  const statuses = ORDER_STATUSES.filter(
    status => status === filter.status || sumRegistrationCounts(counts, {...filter, status}) > 0,
  );
  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label="Search name, email or order"
          value={filter.search}
          onChange={text => onChange({search: text || undefined})}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {tierNames.size > 1 && (
          <FilterChip
            label={getTierName(filter.tierId)}
            trailingIcon={ChevronDown}
            onPress={() => setIsChoosingTier(true)}
          />
        )}
        {[undefined, ...statuses].map(status => (
          <FilterChip
            key={status ?? 'all'}
            label={joinDetails(
              status ? ORDER_STATUS_LABELS[status] : 'All',
              formatNumber(sumRegistrationCounts(counts, {...filter, status})),
            )}
            isSelected={status === filter.status}
            onPress={() => onChange({status})}
          />
        ))}
      </ScrollView>
      {isChoosingTier && (
        <OptionSheet
          title="Ticket type"
          options={[undefined, ...tierNames.keys()].map(tierId => ({
            value: tierId,
            label: getTierName(tierId),
            description: formatCount(sumRegistrationCounts(counts, {...filter, tierId}), 'registration'),
          }))}
          value={filter.tierId}
          onChange={tierId => onChange({tierId})}
          onClose={() => setIsChoosingTier(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xxs},
  chips: {gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm},
});
