import Svg, {G, Path} from 'react-native-svg';
import {colors, googleColors} from '../constants/theme';

export function AppleMark() {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24" fill={colors.white}>
      <Path d="M12.2 6.7c1.1 0 2.4-1.1 4.2-1 1.7.1 3.2.9 4.1 2.3-3.5 2.2-3.2 7.1.6 8.8-1 2.7-3.1 6.2-5.2 6.2-1.4 0-2-.9-3.6-.9s-2.3.9-3.6.9C6 23 2.8 17.7 2.8 12.9c0-4.6 2.8-7.1 5.7-7.1 1.5 0 2.8.9 3.7.9z" />
      <Path d="M16.4.5c.2 2.5-1.9 5.2-4.4 5-.3-2.3 1.9-4.9 4.4-5z" />
    </Svg>
  );
}

export function GoogleMark() {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24">
      <G fill="none" strokeWidth={4.4}>
        <Path stroke={googleColors.red} d="M18 5.6A8.8 8.8 0 0 0 4.1 8.1" />
        <Path stroke={googleColors.yellow} d="M4.1 8.1a8.8 8.8 0 0 0 0 7.8" />
        <Path stroke={googleColors.green} d="M4.1 15.9a8.8 8.8 0 0 0 13.4 3" />
        <Path stroke={googleColors.blue} d="M17.5 18.9A8.8 8.8 0 0 0 20.8 12.2H12" />
      </G>
    </Svg>
  );
}
