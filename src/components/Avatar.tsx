import {StyleSheet, View} from 'react-native';
import {getInitials} from '../../domain/text';
import {colors, radii} from '../constants/theme';
import {AppText} from './AppText';
import {RemoteImage} from './RemoteImage';

export function Avatar({name, imageUrl, size = 42}: {name: string; imageUrl?: string | null; size?: number}) {
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      {imageUrl ? (
        <RemoteImage url={imageUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <AppText variant={size >= 56 ? 'title' : 'labelBold'} color="textAccent" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.primarySurface,
  },
});
