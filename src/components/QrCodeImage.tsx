import {memo} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {colors} from '../constants/theme';

/** At least four modules of any code that is 33 or more modules wide; a ticket's has 45. */
const QUIET_ZONE_FRACTION = 4 / 41;

/** Black on white; `size` includes the quiet zone. */
export const QrCodeImage = memo(({value, size, label}: {value: string; size: number; label: string}) => {
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);
  return (
    <View accessible role="img" aria-label={label} style={{padding, backgroundColor: colors.white}}>
      <QRCode
        value={value}
        size={size - 2 * padding}
        ecl="M"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});
