import {zodResolver} from '@hookform/resolvers/zod';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {ReviewTask} from '../../../domain/api/reviews';
import {calculateMaxTotal, calculateReviewScores} from '../../../domain/callForPapers';
import {isAccessError} from '../../api/apiError';
import {cfpApi} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Column, Divider, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {LoadingState} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useLocalRecord} from '../../hooks/useLocalRecord';
import {useStoredFormDraft} from '../../hooks/useStoredFormDraft';
import {AbstractText} from '../CallForPapers/AbstractText';
import {
  buildReviewFormValues,
  indexScoresByName,
  REVIEW_DRAFT_RECORD,
  reviewFormSchema,
  type ReviewDraft,
} from './reviewDraft';
import {ScoreField} from './ScoreField';

interface ReviewViewProps {
  abstractId: string;
  hasNext: boolean;
  /** Wraps the content in a screen on a phone, and in a pane on a tablet. */
  renderLayout(content: ReactNode, footer?: ReactNode): ReactNode;
  onSaved(): void;
}

function ReviewForm({
  task,
  draft,
  hasNext,
  renderLayout,
  onSaved,
}: ReviewViewProps & {task: ReviewTask; draft: ReviewDraft | null}) {
  const {id, criteria, review, revision} = task;
  const [saveReview] = cfpApi.useSaveReviewMutation();
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: buildReviewFormValues(task, draft),
  });
  const removeDraft = useStoredFormDraft(form, REVIEW_DRAFT_RECORD, id);
  const {total} = calculateReviewScores(
    criteria,
    indexScoresByName(useWatch({control: form.control, name: 'scores'})),
  );
  const submission = useFormSubmit(form, async ({scores, comment}) => {
    await saveReview({
      params: {id},
      body: {scores: indexScoresByName(scores), comment, abstractRevision: revision},
    }).unwrap();
    await removeDraft();
    onSaved();
    showToast('Review saved');
  });

  const content = (
    <>
      {review?.hasAbstractChanged && (
        <Banner
          tone="warning"
          message="The author edited this after your review. Check your scores and save again."
        />
      )}
      {review?.hasRubricChanged && (
        <Banner
          tone="warning"
          message={`The rubric changed. Your total of ${review.total} stands until you save again.`}
        />
      )}
      <AbstractText {...task}>
        <Row>
          <Chip icon={EyeOff} label="Author hidden" />
        </Row>
      </AbstractText>
      <Divider />
      {criteria.map(({name, maxScore}, index) => (
        <FormField key={name} form={form} name={`scores.${index}.value`}>
          {field => <ScoreField {...field} label={name} maxScore={maxScore} />}
        </FormField>
      ))}
      <FormField form={form} name="comment">
        {field => (
          <TextField {...field} multiline isOptional label="Comment" hint="Only the organizers read this." />
        )}
      </FormField>
    </>
  );
  const summary = (
    <Column gap="none">
      <AppText variant="caption" color="textMuted">
        Total
      </AppText>
      <AppText variant="title">{`${total} of ${calculateMaxTotal(criteria)}`}</AppText>
    </Column>
  );
  return renderLayout(
    content,
    <SubmitButton action={submission} label={hasNext ? 'Save and next' : 'Save review'} summary={summary} />,
  );
}

export function ReviewView(props: ReviewViewProps) {
  const query = cfpApi.useGetReviewTaskQuery({params: {id: props.abstractId}});
  const draft = useLocalRecord(REVIEW_DRAFT_RECORD, props.abstractId);
  const task = isAccessError(query.error) ? undefined : query.data;
  // A changed rubric or saved review remounts the form, which then restores unsent input from the draft.
  return task && draft !== undefined ? (
    <ReviewForm key={JSON.stringify([task.criteria, task.review])} {...props} task={task} draft={draft} />
  ) : (
    props.renderLayout(<QueryView query={query}>{() => <LoadingState />}</QueryView>)
  );
}
