import DatePicker from 'react-native-date-picker';
import type {DateTimePickerProps} from '../services/views';

/** Runs the picker in UTC, so that the phone's own time zone never shifts the wall-clock value. */
export function NativeDateTimePicker({title, mode, value, onConfirm, onCancel}: DateTimePickerProps) {
  return (
    <DatePicker
      modal
      open
      theme="light"
      title={title}
      mode={mode}
      date={new Date(`${value}:00Z`)}
      timeZoneOffsetInMinutes={0}
      onConfirm={date => onConfirm(date.toISOString().slice(0, 16))}
      onCancel={onCancel}
    />
  );
}
