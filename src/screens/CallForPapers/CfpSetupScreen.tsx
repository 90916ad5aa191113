import {zodResolver} from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useFieldArray, useForm, type UseFormReturn} from 'react-hook-form';
import {
  cfpInputSchema,
  MAX_CRITERION_COUNT,
  type Cfp,
  type CfpInput,
  type Criterion,
} from '../../../domain/api/callForPapers';
import type {EventSummary} from '../../../domain/api/events';
import {areRubricsEqual} from '../../../domain/callForPapers';
import {sumBy} from '../../../domain/collections';
import {formatCount} from '../../../domain/text';
import {cfpApi, useOptionalCfp} from '../../api/callForPapers';
import {useEvent} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {requestConfirmation} from '../../components/confirmation';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormField} from '../../components/form/FormField';
import {IntegerField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';

const SCREEN_TITLE = 'Deadline and rubric';

const DEFAULT_CRITERIA: Criterion[] = [
  {name: 'Relevance', maxScore: 5},
  {name: 'Originality', maxScore: 5},
  {name: 'Clarity', maxScore: 5},
];

function getDeadlineHint(deadlineMs: number, event: {startsAt: string}, currentTimeMs: number): string {
  if (deadlineMs < currentTimeMs) {
    return 'This has passed, so the call is closed. Choose a later day to open it.';
  }
  return deadlineMs > Date.parse(event.startsAt)
    ? 'This is after the event starts, which leaves no time for reviews.'
    : 'Abstracts lock at the end of this day, in the event’s time zone.';
}

function CriteriaFields({form}: {form: UseFormReturn<CfpInput, unknown, CfpInput>}) {
  const {fields, append, remove} = useFieldArray({control: form.control, name: 'criteria'});
  return (
    <Section title="Rubric">
      <AppText variant="detail" color="textMuted">
        Reviewers score each criterion from 0 to its maximum. The total is the sum.
      </AppText>
      {fields.map(({id}, index) => (
        <Card key={id}>
          <FormField form={form} name={`criteria.${index}.name`}>
            {field => <TextField {...field} label={`Criterion ${index + 1}`} />}
          </FormField>
          <Row align="flex-start">
            <Column grow>
              <FormField form={form} name={`criteria.${index}.maxScore`}>
                {field => (
                  <IntegerField
                    {...field}
                    isLabelHidden
                    label={`Maximum of criterion ${index + 1}`}
                    leading={<AppText color="textMuted">Maximum</AppText>}
                  />
                )}
              </FormField>
            </Column>
            <IconButton
              icon={Trash}
              label={`Remove criterion ${index + 1}`}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add a criterion"
        disabled={fields.length >= MAX_CRITERION_COUNT}
        onPress={() => append({name: '', maxScore: 5})}
      />
    </Section>
  );
}

function CfpForm({event, cfp}: {event: EventSummary; cfp: Cfp | null}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const params = {id: event.id};
  const [saveCfp] = cfpApi.useSaveCfpMutation();
  const [fetchRanking] = cfpApi.useLazyGetRankingQuery();
  const form = useForm({
    resolver: zodResolver(cfpInputSchema),
    defaultValues: {
      description: cfp?.description ?? '',
      deadline: cfp?.deadline ?? '',
      criteria: cfp?.criteria ?? DEFAULT_CRITERIA,
    },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  const confirmRubricChange = async () => {
    const {items} = await fetchRanking({params}).unwrap();
    const reviewCount = sumBy(items, abstract => abstract.reviewCount);
    return (
      reviewCount === 0 ||
      requestConfirmation({
        title: `Change the rubric after ${formatCount(reviewCount, 'review')}?`,
        message:
          'Existing totals stay as they are. They are marked as outdated until their reviewers score again.',
        confirmLabel: 'Change rubric',
      })
    );
  };
  const submission = useFormSubmit(form, async body => {
    if (cfp && !areRubricsEqual(cfp.criteria, body.criteria) && !(await confirmRubricChange())) {
      return;
    }
    await saveCfp({params, body}).unwrap();
    disableGuard();
    navigation.goBack();
    showToast('Call for papers saved');
  });

  return (
    <Screen
      title={SCREEN_TITLE}
      footer={<SubmitButton action={submission} label={cfp ? 'Save' : 'Open the call'} />}>
      <FormField form={form} name="deadline">
        {field => (
          <DateTimeField
            {...field}
            label="Deadline"
            mode="endOfDay"
            timezone={event.timezone}
            hint={getDeadlineHint(Date.parse(field.value), event, currentTimeMs)}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {field => (
          <TextField
            {...field}
            multiline
            isOptional
            label="Description"
            placeholder="Topics, audience and length of talks"
          />
        )}
      </FormField>
      <CriteriaFields form={form} />
    </Screen>
  );
}

export function CfpSetupScreen({route}: ScreenProps<'CfpSetup'>) {
  const eventQuery = useEvent(route.params.eventId);
  const cfpQuery = useOptionalCfp(route.params.eventId);
  return (
    <QueryView query={eventQuery} screenTitle={SCREEN_TITLE}>
      {event => (
        <QueryView query={cfpQuery} screenTitle={SCREEN_TITLE}>
          {cfp => <CfpForm event={event} cfp={cfp} />}
        </QueryView>
      )}
    </QueryView>
  );
}
