import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Percent from 'lucide-react-native/icons/percent';
import type {EventReport} from '../../../domain/api/reports';
import type {QuestionResult} from '../../../domain/api/surveys';
import {formatPercent} from '../../../domain/reports/charts';
import {buildQuestionChart, describeSurveyResponses} from '../../../domain/reports/surveyCharts';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/StateViews';
import {StatTile} from '../../components/StatTile';
import {useAppNavigation} from '../../navigation/types';
import {CardGrid, ChartCard, ReportCard} from './charts/ChartCard';
import {CommentQuote} from './CommentQuote';
import {formatNumber} from '../../../domain/text';

function CommentCard({
  eventId,
  question: {id, label, answerCount, comments},
}: {
  eventId: string;
  question: QuestionResult;
}) {
  const navigation = useAppNavigation();
  return (
    <ReportCard title={label} caption={answerCount === 0 ? 'No one wrote an answer.' : undefined}>
      {comments.map(comment => (
        <CommentQuote key={comment.id} text={comment.text} />
      ))}
      {answerCount > comments.length && (
        <Button
          isCompact
          variant="secondary"
          label={`Read all ${formatNumber(answerCount)} comments`}
          onPress={() =>
            navigation.navigate('SurveyComments', {eventId, questionId: id, questionLabel: label})
          }
        />
      )}
    </ReportCard>
  );
}

export function SurveySection({report}: {report: EventReport}) {
  const navigation = useAppNavigation();
  const {responseCount, eligibleCount, questions} = report.survey;
  const eventId = report.event.id;
  if (responseCount === 0) {
    return (
      <EmptyState
        icon={MessageSquareHeart}
        title="No answers yet"
        message={describeSurveyResponses(report)}
        action={{
          label: 'Edit the survey',
          variant: 'secondary',
          onPress: () => navigation.navigate('SurveyEditor', {eventId}),
        }}
      />
    );
  }
  return (
    <>
      <CardGrid>
        <StatTile
          icon={MessageSquareHeart}
          label="Responses"
          value={formatNumber(responseCount)}
          suffix={`of ${formatNumber(eligibleCount)}`}
        />
        <StatTile icon={Percent} label="Answered" value={formatPercent(responseCount / eligibleCount)} />
      </CardGrid>
      <CardGrid>
        {questions.map(question =>
          question.type === 'text' ? (
            <CommentCard key={question.id} eventId={eventId} question={question} />
          ) : (
            <ChartCard key={question.id} chart={buildQuestionChart(question)} />
          ),
        )}
      </CardGrid>
    </>
  );
}
