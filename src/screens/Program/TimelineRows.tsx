import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {containsInstant, getDurationMs} from '../../../domain/program/intervals';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {isRunningSession} from '../../../domain/program/sessionStatus';
import {describeOverlap, formatTimeUntil, splitTimeText} from '../../../domain/program/sessionText';
import type {FreeInterval, TimelineSession} from '../../../domain/schedule/timeline';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDuration, formatTime, HOUR_MS} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useProgramContext} from './programContext';
import {RunningSessionCard} from './RunningSessionCard';
import {SchedulableSessionCard} from './SchedulableSessionCard';

const TIME_COLUMN_WIDTH = 46;
const MAX_COUNTDOWN_MS = 3 * HOUR_MS;

function TimelineRow({
  timeText,
  hasGapBelow = true,
  children,
}: {
  timeText: string;
  hasGapBelow?: boolean;
  children: ReactNode;
}) {
  const {fontScale} = useWindowDimensions();
  const [clock, suffix] = splitTimeText(timeText);
  return (
    <Row gap="xs" align="stretch" style={hasGapBelow && styles.gapBelow}>
      <View style={{width: TIME_COLUMN_WIDTH * fontScale, paddingTop: spacing.xs}}>
        <AppText variant="labelBold">{clock}</AppText>
        <AppText variant="caption" color="textMuted">
          {suffix}
        </AppText>
      </View>
      <Column gap="none" grow>
        {children}
      </Column>
    </Row>
  );
}

function ConflictHeading({sessions}: {sessions: readonly IndexedSession[]}) {
  const {resolveConflict} = useProgramContext();
  return (
    <Touchable onPress={() => resolveConflict(sessions)} style={styles.conflictHeading}>
      <Icon icon={TriangleAlert} size={16} color="warning" />
      <AppText variant="label" color="warning" grow>
        {describeOverlap(sessions)}
      </AppText>
      <AppText variant="labelBold" color="warning">
        Choose
      </AppText>
    </Touchable>
  );
}

/** "Until 3:30", or "Until 3:30 AM CDT" on a day when the clocks change. */
function describeSessionEnd({endText}: IndexedSession): string {
  const [clock, suffix] = splitTimeText(endText);
  return `Until ${suffix.includes(' ') ? endText : clock}`;
}

function describeNextSession({startsAt}: IndexedSession, now: string): string {
  return joinDetails(
    'Up next',
    Date.parse(startsAt) - Date.parse(now) <= MAX_COUNTDOWN_MS && `in ${formatTimeUntil(startsAt, now)}`,
  );
}

export const TimelineSessionRow = memo(
  ({
    entry: {session, conflictGroup},
    now,
    isNext,
  }: {
    entry: TimelineSession<IndexedSession>;
    now: string;
    isNext: boolean;
  }) => {
    const details = joinDetails(describeSessionEnd(session), session.room?.name);
    const card = isRunningSession(session, now) ? (
      <RunningSessionCard session={session} details={details} now={now} />
    ) : (
      <SchedulableSessionCard
        session={session}
        details={details}
        highlight={isNext && !session.isCancelled ? describeNextSession(session, now) : undefined}
        isConflictHidden={conflictGroup !== null}
      />
    );
    if (!conflictGroup) {
      return <TimelineRow timeText={session.startText}>{card}</TimelineRow>;
    }
    const previousSession = conflictGroup[conflictGroup.indexOf(session) - 1];
    const isLast = conflictGroup.at(-1) === session;
    return (
      <TimelineRow
        timeText={previousSession?.startsAt === session.startsAt ? '' : session.startText}
        hasGapBelow={isLast}>
        <View
          style={[styles.conflict, !previousSession && styles.conflictTop, isLast && styles.conflictBottom]}>
          {!previousSession && <ConflictHeading sessions={conflictGroup} />}
          {card}
        </View>
      </TimelineRow>
    );
  },
);

export function FreeIntervalRow({
  interval,
  now,
  onPress,
}: {
  interval: FreeInterval<IndexedSession>;
  now: string;
  onPress(): void;
}) {
  const {timezone} = useProgramContext().index.event;
  const candidateCount = interval.candidates.length;
  const isRunning = containsInstant(interval, now);
  const label = (
    <AppText variant="detail" color="textMuted">
      Free for {isRunning ? formatTimeUntil(interval.endsAt, now) : formatDuration(getDurationMs(interval))}
    </AppText>
  );
  return (
    <TimelineRow timeText={isRunning ? 'Now' : formatTime(interval.startsAt, timezone)}>
      {candidateCount === 0 ? (
        <View style={styles.freeInterval}>{label}</View>
      ) : (
        <Touchable onPress={onPress} style={styles.freeInterval}>
          {label}
          <AppText variant="labelBold" color="textAccent">
            {formatCount(candidateCount, 'session fits', 'sessions fit')}
          </AppText>
        </Touchable>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  gapBelow: {paddingBottom: spacing.sm},
  conflict: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.warningSurface,
  },
  conflictTop: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  conflictBottom: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  conflictHeading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  freeInterval: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
