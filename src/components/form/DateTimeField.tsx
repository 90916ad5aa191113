import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment-timezone';
import {useState} from 'react';
import {formatDate, formatZonedTime} from '../../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useServices} from '../../services/context';
import type {FieldProps} from './FieldFrame';
import {PickerControl, type PickerAppearance} from './PickerControl';

interface DateTimeFieldProps extends FieldProps<string | null>, PickerAppearance {
  /** The zone in which the user reads and picks the time, whatever the phone's. The value is UTC. */
  timezone: string;
  /** `endOfDay` picks a date and yields its last millisecond, for deadlines. */
  mode?: 'datetime' | 'endOfDay';
  /** Where the picker opens while the field is empty. */
  suggestedValue?: string;
}

export function DateTimeField({
  value,
  onChange,
  timezone,
  mode = 'datetime',
  suggestedValue,
  ...controlProps
}: DateTimeFieldProps) {
  const {DateTimePicker} = useServices();
  const currentTimeMs = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const hasTime = mode === 'datetime';
  const initialValue = value || suggestedValue;
  const initialTime = initialValue
    ? moment.tz(initialValue, timezone)
    : moment.tz(currentTimeMs, timezone).add(2, 'hours').startOf('hour');

  const confirmValue = (wallClockTime: string) => {
    const pickedTime = moment.tz(wallClockTime, timezone);
    setIsOpen(false);
    onChange((hasTime ? pickedTime : pickedTime.endOf('day')).toISOString());
  };

  return (
    <>
      <PickerControl
        icon={Calendar}
        hasChevron={false}
        placeholder={hasTime ? 'Choose a date and time' : 'Choose a date'}
        {...controlProps}
        valueText={value ? `${formatDate(value, timezone)} · ${formatZonedTime(value, timezone)}` : undefined}
        onOpen={() => setIsOpen(true)}
        onClear={controlProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          title={controlProps.label}
          mode={hasTime ? 'datetime' : 'date'}
          value={initialTime.format('YYYY-MM-DDTHH:mm')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
