import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {colors, spacing} from '../../constants/theme';

export function CommentQuote({text}: {text: string}) {
  return (
    <View style={styles.quote}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xxs,
    borderLeftWidth: 3,
    borderLeftColor: colors.primaryMuted,
  },
});
