import {useState} from 'react';
import type {Survey, SurveyAnswers} from '../../../domain/api/surveys';
import {validateSurveyAnswers} from '../../../domain/surveys';
import {formatCount} from '../../../domain/text';
import {surveyApi} from '../../api/surveys';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppDispatch} from '../../store/hooks';
import {CertificateList} from './CertificateList';
import {SurveyQuestionField} from './SurveyQuestionField';

export function SurveyForm({survey}: {survey: Survey}) {
  const {event, questions} = survey;
  const dispatch = useAppDispatch();
  const [submitResponse] = surveyApi.useSubmitSurveyResponseMutation();
  const [answers, setAnswers] = useState<SurveyAnswers>({});
  const [isValidated, setIsValidated] = useState(false);
  const {values, errors} = validateSurveyAnswers(questions, answers);
  useDiscardGuard(Object.keys(values).length > 0);
  const submission = useAsyncAction(async () => {
    setIsValidated(true);
    if (Object.keys(errors).length === 0) {
      const request = {params: {id: event.id}};
      const answeredSurvey = await submitResponse({...request, body: {answers}}).unwrap();
      dispatch(
        surveyApi.util.upsertQueryEntries([{endpointName: 'getSurvey', arg: request, value: answeredSurvey}]),
      );
    }
  }, 'inline');
  const errorCount = isValidated ? Object.keys(errors).length : 0;

  const footer = (
    <>
      {errorCount > 0 && (
        <AppText variant="label" color="danger" align="center">
          {formatCount(errorCount, 'question above needs', 'questions above need')} an answer
        </AppText>
      )}
      <SubmitButton action={submission} label="Submit survey" />
    </>
  );
  return (
    <Screen title="Survey" footer={footer}>
      <Column gap="xxs">
        <AppText role="heading" variant="headline">
          How was {event.title}?
        </AppText>
        <AppText color="textMuted">
          {formatCount(questions.length, 'question')}. {event.organizationName} sees the answers, but never
          who gave them.
        </AppText>
      </Column>
      <CertificateList survey={survey} maxCount={1} />
      {questions.map(question => (
        <Card key={question.id} variant="outlined">
          <SurveyQuestionField
            question={question}
            value={answers[question.id]}
            error={isValidated ? errors[question.id] : undefined}
            onChange={value => setAnswers(previous => ({...previous, [question.id]: value}))}
          />
        </Card>
      ))}
    </Screen>
  );
}
