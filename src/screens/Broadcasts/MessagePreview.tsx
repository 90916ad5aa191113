import {StyleSheet, View} from 'react-native';
import type {EventSummary} from '../../../domain/api/events';
import {formatBroadcastMessage, type BroadcastContent} from '../../../domain/broadcasts';
import {Logo} from '../../assets/Logo';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {LinkedText} from '../../components/LinkedText';
import {colors, radii, spacing} from '../../constants/theme';

export function MessagePreview({event, content}: {event: EventSummary; content: BroadcastContent}) {
  const {title, text} = formatBroadcastMessage(event, {
    ...content,
    body: content.body.trim() || 'Your message',
  });
  if (content.channel === 'sms') {
    return (
      <Card variant="accent">
        <View style={[styles.message, styles.bubble]}>
          <LinkedText text={text} />
        </View>
      </Card>
    );
  }
  const isEmail = content.channel === 'email';
  return (
    <Card variant="accent">
      <Row gap="xs">
        <Logo size={24} />
        <AppText variant="labelBold" grow>
          {isEmail ? event.organizationName : 'Turnout'}
        </AppText>
      </Row>
      <Column gap="xxs" style={styles.message}>
        <AppText variant={isEmail ? 'heading' : 'bodyBold'}>{title}</AppText>
        <LinkedText variant={isEmail ? 'body' : 'detail'} text={text} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.background},
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: spacing.xxs,
  },
});
