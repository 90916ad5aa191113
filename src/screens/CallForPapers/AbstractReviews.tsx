import {useState} from 'react';
import type {AbstractDetail} from '../../../domain/api/decisions';
import {calculateMaxTotal, needsReview} from '../../../domain/callForPapers';
import {toggleItem} from '../../../domain/collections';
import {formatCount, joinDetails} from '../../../domain/text';
import {cfpApi} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Card, Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {OptionRow} from '../../components/form/ChoiceFields';
import {Row} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {getReviewChip} from '../Review/getReviewChip';
import {describeReviewStatistics} from './describeReviewStatistics';

function ReviewCard({review}: {review: AbstractDetail['reviews'][number]}) {
  const {reviewerName, total, criteria, scores, comment} = review;
  return (
    <Card>
      <ValueRow isEmphasized label={reviewerName} value={`${total} of ${calculateMaxTotal(criteria)}`} />
      <AppText variant="detail" color="textMuted">
        {joinDetails(...criteria.map(({name}) => `${name} ${scores[name]}`))}
      </AppText>
      {comment !== '' && <AppText selectable>{comment}</AppText>}
      {needsReview({review}) && (
        <Row>
          <Chip {...getReviewChip(review)} />
        </Row>
      )}
    </Card>
  );
}

function ManualAssignment({abstract}: {abstract: AbstractDetail}) {
  const {data: overview} = cfpApi.useGetAssignmentsQuery({params: {id: abstract.eventId}});
  const [assignReviewers] = cfpApi.useAssignReviewersMutation();
  const [editedIds, setEditedIds] = useState<string[]>();
  const reviewerIds = editedIds ?? abstract.reviewerIds;
  const assignment = useAsyncAction(async () => {
    await assignReviewers({params: {id: abstract.id}, body: {reviewerIds}}).unwrap();
    showToast('Reviewers saved');
  }, 'inline');
  if (overview?.assignmentMode !== 'manual') {
    return null;
  }
  const candidates = overview.reviewers.filter(({id}) => id !== abstract.userId);
  const isDirty = candidates.some(({id}) => reviewerIds.includes(id) !== abstract.reviewerIds.includes(id));
  return (
    <Section title="Assigned reviewers">
      {candidates.length === 0 && (
        <AppText color="textMuted">Invite reviewers first, under Call for papers › Reviewers.</AppText>
      )}
      {candidates.map(({id, name, assignedCount}) => (
        <OptionRow
          key={id}
          role="checkbox"
          label={name}
          description={`${formatCount(assignedCount, 'abstract')} assigned`}
          isChecked={reviewerIds.includes(id)}
          onPress={() => setEditedIds(toggleItem(reviewerIds, id))}
        />
      ))}
      {isDirty && <SubmitButton action={assignment} label="Save reviewers" />}
    </Section>
  );
}

export function AbstractReviews({abstract}: {abstract: AbstractDetail}) {
  const {meanTotal, reviews, status} = abstract;
  return (
    <>
      <Section
        title="Reviews"
        trailing={meanTotal !== null && <Chip tone="accent" label={`Mean ${meanTotal.toFixed(1)}`} />}>
        <AppText variant="detail" color="textMuted">
          {describeReviewStatistics(abstract)}
        </AppText>
        {reviews.map(review => (
          <ReviewCard key={review.reviewerId} review={review} />
        ))}
      </Section>
      {status === 'submitted' && <ManualAssignment abstract={abstract} />}
    </>
  );
}
