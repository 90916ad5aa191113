import moment from 'moment-timezone';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {joinDetails} from '../../../domain/text';
import {formatZoneAbbreviation} from '../../../domain/time';
import type {ChoiceOption} from '../../components/form/ChoiceFields';
import type {FieldProps} from '../../components/form/FieldFrame';
import {PickerControl} from '../../components/form/PickerControl';
import {OptionSheet} from '../../components/form/SelectField';

function buildZoneOption(timezone: string, instant: string): ChoiceOption<string> {
  const nameParts = timezone.replaceAll('_', ' ').split('/');
  return {
    value: timezone,
    label: `${nameParts.at(-1)} (${formatZoneAbbreviation(instant, timezone)})`,
    description: joinDetails(...nameParts.slice(0, -1), moment.tz(instant, timezone).format('[GMT]Z')),
  };
}

/** The zones in use in some country, which leaves out aliases. */
function listZoneNames(selectedZone: string): string[] {
  return [
    ...new Set([
      selectedZone,
      ...moment.tz
        .countries()
        .flatMap(country => moment.tz.zonesForCountry(country))
        .sort(),
      'UTC',
    ]),
  ];
}

/** Abbreviations and offsets are those at `instant`. The several hundred options are built only while the sheet is open. */
export function TimezoneField({
  value,
  onChange,
  instant,
  ...controlProps
}: FieldProps<string> & {value: string; instant: string}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerControl
        {...controlProps}
        icon={Globe}
        valueText={buildZoneOption(value, instant).label}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={controlProps.label}
          options={listZoneNames(value).map(name => buildZoneOption(name, instant))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
