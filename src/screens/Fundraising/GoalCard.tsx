import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Fundraising} from '../../../domain/api/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {colors, spacing} from '../../constants/theme';

export interface FundraisingTabProps {
  fundraising: Fundraising;
  /** The goal card and the tab control, which scroll with the tab's content. */
  header: ReactNode;
}

export function GoalCard({fundraising, caption}: {fundraising: Fundraising; caption: string}) {
  const {
    raisedCents,
    goalCents,
    event: {currency},
  } = fundraising;
  return (
    <Card variant="accent" style={styles.card}>
      <AppText variant="display">
        {formatShortMoney(raisedCents, currency)}
        <AppText variant="detail" color="textMuted">
          {goalCents ? ` raised of ${formatShortMoney(goalCents, currency)}` : ' raised'}
        </AppText>
      </AppText>
      {goalCents !== null && (
        <ProgressBar
          label="Progress toward the goal"
          fraction={raisedCents / goalCents}
          trackColor={colors.background}
        />
      )}
      <AppText variant="detail" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.xs}});
