import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Resolver} from 'react-hook-form';
import {surveyInputSchema, type Survey, type SurveyInput} from '../../../domain/api/surveys';
import {formatDateTime} from '../../../domain/time';
import {surveyApi, useSurvey} from '../../api/surveys';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Card';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {DecimalField} from '../../components/form/NumberFields';
import {QueryView} from '../../components/QueryView';
import type {ScreenProps} from '../../navigation/types';
import {QuestionListField} from './QuestionListField';

const SCREEN_TITLE = 'Edit survey';

function SurveyEditorForm({survey}: {survey: Survey}) {
  const {event, questions, creditHours, version, answeredQuestionIds} = survey;
  const serverValues = {questions, creditHours, version};
  const [saveSurvey] = surveyApi.useSaveSurveyMutation();
  const form = useForm<SurveyInput>({
    resolver: zodResolver(surveyInputSchema) as Resolver<SurveyInput>,
    defaultValues: serverValues,
  });

  return (
    <EntityFormScreen
      form={form}
      serverValues={serverValues}
      title={SCREEN_TITLE}
      successMessage="Survey saved"
      saveValues={body => saveSurvey({params: {id: event.id}, body}).unwrap()}>
      <Section title="Questions">
        <AppText variant="detail" color="textMuted">
          {survey.isOpen
            ? 'The survey is open to ticket holders.'
            : `Ticket holders get one invitation when the event ends, on ${formatDateTime(event.endsAt, event.timezone)}.`}{' '}
          Their answers appear in Reports, without names.
        </AppText>
        <FormField form={form} name="questions">
          {field => <QuestionListField {...field} answeredQuestionIds={answeredQuestionIds} />}
        </FormField>
      </Section>
      <Section title="Certificate">
        <AppText variant="detail" color="textMuted">
          Everyone who checks in and answers the survey gets a certificate of attendance with your logo.
        </AppText>
        <FormField form={form} name="creditHours">
          {field => (
            <DecimalField
              {...field}
              isOptional
              label="Credit hours"
              hint="For continuing education or volunteer service."
            />
          )}
        </FormField>
      </Section>
    </EntityFormScreen>
  );
}

export function SurveyEditorScreen({route}: ScreenProps<'SurveyEditor'>) {
  return (
    <QueryView query={useSurvey(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {survey => <SurveyEditorForm survey={survey} />}
    </QueryView>
  );
}
