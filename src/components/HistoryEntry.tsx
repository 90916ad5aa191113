import {StyleSheet, View} from 'react-native';
import {colors} from '../../domain/brand/colors';
import {radii} from '../constants/theme';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

export function HistoryEntry({
  title,
  timeText,
  note,
}: {
  title: string;
  timeText: string;
  note?: string | null;
}) {
  return (
    <Row align="flex-start">
      <View style={styles.marker} />
      <Column gap="none" grow>
        <AppText variant="label">{title}</AppText>
        {note ? <AppText variant="detail">“{note}”</AppText> : null}
        <AppText variant="detail" color="textMuted">
          {timeText}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {width: 8, height: 8, marginTop: 6, borderRadius: radii.round, backgroundColor: colors.primary},
});
