import {memo} from 'react';
import type {RankedAbstract} from '../../../domain/api/decisions';
import {joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {CheckIndicator} from '../../components/form/ChoiceFields';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {getDecisionChip} from './abstractChips';
import {describeReviewStatistics} from './describeReviewStatistics';

interface RankingRowProps {
  abstract: RankedAbstract;
  isHighlighted: boolean;
  /** Undefined unless the list is in selection mode. */
  isChecked: boolean | undefined;
  onPress(abstractId: string): void;
}

export const RankingRow = memo(({abstract, isHighlighted, isChecked, onPress}: RankingRowProps) => {
  const {id, rank, title, authorName, meanTotal, staleReviewCount} = abstract;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress(id)}>
      <Card variant={isHighlighted || isChecked ? 'accent' : 'outlined'}>
        <Row align="flex-start">
          {isChecked !== undefined && <CheckIndicator isChecked={isChecked} />}
          <Column gap="xxs" grow>
            <AppText variant="bodyBold" numberOfLines={3}>
              {rank !== null && <AppText variant="bodyBold" color="textAccent">{`${rank}. `}</AppText>}
              {title}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {joinDetails(authorName, describeReviewStatistics(abstract))}
            </AppText>
            <Row gap="xxs" wrap>
              <Chip {...getDecisionChip(abstract)} />
              {staleReviewCount > 0 && <Chip tone="warning" label={`${staleReviewCount} outdated`} />}
            </Row>
          </Column>
          {meanTotal !== null && (
            <Column gap="none" align="flex-end">
              <AppText variant="title">{meanTotal.toFixed(1)}</AppText>
              <AppText variant="caption" color="textMuted">
                mean
              </AppText>
            </Column>
          )}
        </Row>
      </Card>
    </Touchable>
  );
});
