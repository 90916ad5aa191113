import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../constants/theme';
import {getQrCodePath} from './qrCodePath';

/** At least four modules of any code that is 33 or more modules wide; a ticket's has 45. */
const QUIET_ZONE_FRACTION = 4 / 41;

/** Black on white; `size` includes the quiet zone. */
export const QrCodeImage = memo(({value, size, label}: {value: string; size: number; label: string}) => {
  const {moduleCount, pathData} = getQrCodePath(value);
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);
  return (
    <View accessible role="img" aria-label={label} style={{padding, backgroundColor: colors.white}}>
      <Svg
        width={size - 2 * padding}
        height={size - 2 * padding}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill={colors.black} />
      </Svg>
    </View>
  );
});
