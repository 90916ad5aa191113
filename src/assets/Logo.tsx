import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {buildLogoSvg} from '../../domain/brand/logo';

export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <SvgXml xml={buildLogoSvg()} width={size} height={size} />
    </View>
  );
}
