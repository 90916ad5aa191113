import {StyleSheet, type TextStyle} from 'react-native';

/** Returns a getter of the style that sets `property`. Each style is created once, so that it is also resolved once. */
export function createStyleGetter<Property extends keyof TextStyle>(property: Property) {
  const stylesByValue = new Map<TextStyle[Property], TextStyle>();
  return (value: TextStyle[Property]): TextStyle | undefined => {
    if (value !== undefined && !stylesByValue.has(value)) {
      stylesByValue.set(value, StyleSheet.create({style: {[property]: value}}).style);
    }
    return stylesByValue.get(value);
  };
}

export const getColorStyle = createStyleGetter('color');
