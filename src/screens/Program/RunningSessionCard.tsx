import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {StyleSheet, View} from 'react-native';
import {getDurationMs} from '../../../domain/program/intervals';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {formatTimeUntil} from '../../../domain/program/sessionText';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../constants/theme';
import {useProgramContext} from './programContext';
import {ScheduleToggle} from './ScheduleToggle';
import {useScheduleStatus} from './useScheduleStatus';

export function RunningSessionCard({
  session,
  details,
  now,
}: {
  session: IndexedSession;
  details: string;
  now: string;
}) {
  const {openSession} = useProgramContext();
  const {isScheduled, unseenChange, toggleScheduled} = useScheduleStatus(session);
  return (
    <View>
      <Touchable onPress={() => openSession(session)} style={styles.card}>
        <Column gap="xxs" style={styles.text}>
          <AppText variant="captionBold" color="primary" style={styles.overline}>
            Happening now
          </AppText>
          <AppText variant="bodyMedium" color="textInverse">
            {session.title}
          </AppText>
          <AppText variant="detail" color="borderStrong">
            {details}
          </AppText>
        </Column>
        {unseenChange ? (
          <Row>
            <Chip label={unseenChange} tone="info" icon={ArrowRightLeft} />
          </Row>
        ) : null}
        <Row>
          <Column grow>
            <ProgressBar
              label="Time elapsed"
              fraction={getDurationMs({startsAt: session.startsAt, endsAt: now}) / getDurationMs(session)}
              trackColor={colors.translucentWhite}
            />
          </Column>
          <AppText variant="caption" color="textInverse">
            {formatTimeUntil(session.endsAt, now)} left
          </AppText>
        </Row>
      </Touchable>
      <View style={styles.toggle}>
        <ScheduleToggle title={session.title} isScheduled={isScheduled} onPress={toggleScheduled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.text},
  text: {paddingRight: spacing.xl},
  overline: {textTransform: 'uppercase'},
  toggle: {position: 'absolute', top: 2, right: 2},
});
