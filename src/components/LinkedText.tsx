import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {splitTextLinks} from '../../domain/textLinks';
import {colors} from '../constants/theme';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {AppText, type AppTextProps} from './AppText';

/** Plain text whose web and email addresses can be tapped. */
export function LinkedText({text, ...props}: AppTextProps & {text: string}) {
  const openUrl = useOpenUrl();
  const spans = useMemo(() => splitTextLinks(text), [text]);
  return (
    <AppText selectable {...props}>
      {spans.map(({text: spanText, url}, index) =>
        url ? (
          <Text key={index} role="link" style={styles.link} onPress={() => openUrl(url)}>
            {spanText}
          </Text>
        ) : (
          spanText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({link: {color: colors.textAccent, textDecorationLine: 'underline'}});
