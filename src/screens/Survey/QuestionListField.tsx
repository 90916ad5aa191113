import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import {useState} from 'react';
import {MAX_SURVEY_QUESTIONS, type SurveyQuestionInput} from '../../../domain/api/surveys';
import {joinDetails} from '../../../domain/text';
import {Button, IconButton} from '../../components/Button';
import {FieldFrame} from '../../components/form/FieldFrame';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QUESTION_TYPE_LABELS, QuestionSheet} from './QuestionSheet';

const QUESTION_TYPE_ICONS = {rating: Star, choice: ListChecks, text: MessageSquareText};

interface QuestionListFieldProps {
  value: SurveyQuestionInput[];
  onChange(questions: SurveyQuestionInput[]): void;
  error?: string;
  answeredQuestionIds: readonly string[];
}

export function QuestionListField({
  value: questions,
  onChange,
  error,
  answeredQuestionIds,
}: QuestionListFieldProps) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const replaceQuestions = (startIndex: number, count: number, replacements: SurveyQuestionInput[]) =>
    onChange([...questions.slice(0, startIndex), ...replacements, ...questions.slice(startIndex + count)]);
  return (
    <FieldFrame error={error}>
      <Column gap="md">
        {questions.map(({label, type, required, options}, index) => (
          <Row key={index} gap="xs">
            <Column grow>
              <ListRow
                icon={QUESTION_TYPE_ICONS[type]}
                title={label}
                subtitle={joinDetails(
                  options.join(', ') || QUESTION_TYPE_LABELS[type],
                  required && 'Required',
                )}
                onPress={() => setEditedIndex(index)}
              />
            </Column>
            <IconButton
              icon={ArrowUp}
              label={`Move up: ${label}`}
              disabled={index === 0}
              onPress={() => replaceQuestions(index - 1, 2, questions.slice(index - 1, index + 1).reverse())}
            />
          </Row>
        ))}
        {questions.length < MAX_SURVEY_QUESTIONS && (
          <Button
            variant="secondary"
            icon={Plus}
            label="Add a question"
            onPress={() => setEditedIndex(questions.length)}
          />
        )}
      </Column>
      {editedIndex !== null && (
        <QuestionSheet
          question={questions[editedIndex]}
          hasAnswers={answeredQuestionIds.some(id => id === questions[editedIndex]?.id)}
          onClose={() => setEditedIndex(null)}
          onChange={question => {
            replaceQuestions(editedIndex, 1, question ? [question] : []);
            setEditedIndex(null);
          }}
        />
      )}
    </FieldFrame>
  );
}
