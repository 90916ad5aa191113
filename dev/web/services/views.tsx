import {useState} from 'react';
import {createPortal} from 'react-dom';
import {Image} from 'react-native';
import type {DateTimePickerProps, ImageViewProps} from '../../../src/services/views';
import {getOverlayContainer, SystemSheet} from './systemSheet';

export function BrowserImageView({uri, fit, label, style}: ImageViewProps) {
  return (
    <Image
      source={{uri}}
      resizeMode={fit}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={style}
    />
  );
}

export function BrowserDateTimePicker({title, mode, value, onConfirm, onCancel}: DateTimePickerProps) {
  const [container] = useState(getOverlayContainer);
  const hasTime = mode === 'datetime';
  return createPortal(
    <SystemSheet title={title} onClose={onCancel}>
      <form action={form => onConfirm(`${form.get('value')}${hasTime ? '' : 'T00:00'}`)}>
        <input
          autoFocus
          required
          name="value"
          aria-label="Date"
          type={hasTime ? 'datetime-local' : 'date'}
          defaultValue={hasTime ? value : value.slice(0, 10)}
        />
        <button>Done</button>
      </form>
    </SystemSheet>,
    container,
  );
}
