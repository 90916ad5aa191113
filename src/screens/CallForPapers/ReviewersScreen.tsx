import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {
  MAX_REVIEWS_PER_ABSTRACT,
  type AssignmentOverview,
  type AssignmentSettings,
  type Reviewer,
} from '../../../domain/api/reviews';
import {formatCount} from '../../../domain/text';
import {cfpApi} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {RadioField, type ChoiceOption} from '../../components/form/ChoiceFields';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Stepper} from '../../components/Stepper';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppNavigation, type ScreenParams, type ScreenProps} from '../../navigation/types';
import {ReviewerInvitationSheet} from './ReviewerInvitationSheet';

const MODE_OPTIONS: ChoiceOption<AssignmentSettings['assignmentMode']>[] = [
  {value: 'all', label: 'Everyone reviews everything', description: 'Best for a small call'},
  {value: 'even', label: 'Spread evenly', description: 'New abstracts are shared out as they arrive'},
  {value: 'manual', label: 'By hand', description: 'Choose reviewers on each abstract in the ranking'},
];

function ReviewerProgress({reviewer: {name, assignedCount, reviewedCount}}: {reviewer: Reviewer}) {
  return (
    <Card variant="outlined">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={assignedCount > 0 ? `${reviewedCount} of ${assignedCount} reviewed` : 'Nothing assigned'}
      />
      <ProgressBar label={`Progress of ${name}`} fraction={reviewedCount / assignedCount} />
    </Card>
  );
}

function ReviewersForm({
  overview,
  onRefresh,
  ...params
}: ScreenParams['Reviewers'] & {overview: AssignmentOverview; onRefresh(): unknown}) {
  const navigation = useAppNavigation();
  const {reviewers, underassignedCount} = overview;
  const [assignmentMode, setAssignmentMode] = useState(overview.assignmentMode);
  const [reviewsPerAbstract, setReviewsPerAbstract] = useState(overview.reviewsPerAbstract);
  const [isInviting, setIsInviting] = useState(false);
  const [saveAssignments] = cfpApi.useSaveAssignmentsMutation();
  const isDirty =
    assignmentMode !== overview.assignmentMode || reviewsPerAbstract !== overview.reviewsPerAbstract;
  const isEven = assignmentMode === 'even';
  useDiscardGuard(isDirty);
  const submission = useAsyncAction(async () => {
    await saveAssignments({
      params: {id: params.eventId},
      body: {assignmentMode, reviewsPerAbstract},
    }).unwrap();
    await onRefresh();
    showToast('Assignments saved');
  }, 'inline');

  return (
    <Screen
      title="Reviewers"
      onRefresh={onRefresh}
      footer={
        (isDirty || isEven) && <SubmitButton action={submission} label={isDirty ? 'Save' : 'Spread again'} />
      }>
      {underassignedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(underassignedCount, 'abstract needs', 'abstracts need')} more reviewers.`}
        />
      )}
      <RadioField
        label="Who reviews what"
        options={MODE_OPTIONS}
        value={assignmentMode}
        onChange={setAssignmentMode}
        hint="Reviews that are already written are always kept."
      />
      {isEven && (
        <Card>
          <Row>
            <AppText grow>Reviews for each abstract</AppText>
            <Stepper
              label="reviews for each abstract"
              value={reviewsPerAbstract}
              min={1}
              max={MAX_REVIEWS_PER_ABSTRACT}
              onChange={setReviewsPerAbstract}
            />
          </Row>
        </Card>
      )}
      <Section
        title="Progress"
        trailing={
          <Button
            isCompact
            variant="secondary"
            icon={UserPlus}
            label="Invite"
            onPress={() => setIsInviting(true)}
          />
        }>
        {reviewers.length === 0 && (
          <AppText color="textMuted">No reviewers yet. Invite them by email, yourself included.</AppText>
        )}
        {reviewers.map(reviewer => (
          <ReviewerProgress key={reviewer.id} reviewer={reviewer} />
        ))}
        {reviewers.length > 0 && (
          <Button
            variant="text"
            label="Remove reviewers in Team"
            onPress={() => navigation.navigate('Team', {orgId: params.orgId})}
          />
        )}
      </Section>
      {isInviting && <ReviewerInvitationSheet {...params} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

export function ReviewersScreen({route: {params}}: ScreenProps<'Reviewers'>) {
  const query = cfpApi.useGetAssignmentsQuery({params: {id: params.eventId}});
  return (
    <QueryView query={query} screenTitle="Reviewers">
      {overview => <ReviewersForm {...params} overview={overview} onRefresh={query.refetch} />}
    </QueryView>
  );
}
