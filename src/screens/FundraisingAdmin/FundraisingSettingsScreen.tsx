import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {fundraisingSettingsSchema, type Fundraising} from '../../../domain/api/fundraising';
import {fundraisingApi, useFundraising} from '../../api/fundraising';
import {Section} from '../../components/Card';
import {SwitchField} from '../../components/form/ChoiceFields';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {MoneyField} from '../../components/form/NumberFields';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import type {ScreenProps} from '../../navigation/types';

const SCREEN_TITLE = 'Goal and gifts';

function SettingsForm({fundraising}: {fundraising: Fundraising}) {
  const {id, currency} = fundraising.event;
  const [saveSettings] = fundraisingApi.useSaveFundraisingSettingsMutation();
  const form = useForm({
    resolver: zodResolver(fundraisingSettingsSchema),
    // A save replaces every setting, so the unedited ones follow the server.
    values: fundraisingSettingsSchema.parse(fundraising),
    resetOptions: {keepDirtyValues: true},
  });
  return (
    <EntityFormScreen
      form={form}
      title={SCREEN_TITLE}
      successMessage="Settings saved"
      saveValues={body => saveSettings({params: {id}, body}).unwrap()}>
      <FormField form={form} name="acceptsDonations">
        {field => (
          <SwitchField
            {...field}
            label="Accept gifts in the app"
            hint="Guests find them under Give on your event page."
          />
        )}
      </FormField>
      <FormField form={form} name="cause">
        {field => (
          <TextField
            {...field}
            isOptional
            label="What the money is for"
            placeholder="For the new school library"
          />
        )}
      </FormField>
      <FormField form={form} name="goalCents">
        {field => (
          <MoneyField
            {...field}
            isOptional
            currency={currency}
            label="Goal"
            hint="Gifts, auction payments and raffle tickets all count."
          />
        )}
      </FormField>
      <Section title="Suggested gifts">
        <Row wrap align="flex-start">
          {fundraising.suggestedAmountsCents.map((_, index) => (
            <View key={index} style={styles.amountField}>
              <FormField form={form} name={`suggestedAmountsCents.${index}`}>
                {field => <MoneyField {...field} currency={currency} label={`Amount ${index + 1}`} />}
              </FormField>
            </View>
          ))}
        </Row>
      </Section>
      <FormField form={form} name="thankYouMessage">
        {field => (
          <TextField
            {...field}
            isOptional
            multiline
            label="Thank-you message"
            hint="Donors see it after they give, and in their receipt email."
          />
        )}
      </FormField>
    </EntityFormScreen>
  );
}

export function FundraisingSettingsScreen({route}: ScreenProps<'FundraisingSettings'>) {
  return (
    <QueryView query={useFundraising(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {fundraising => <SettingsForm fundraising={fundraising} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({amountField: {flexGrow: 1, flexBasis: '40%'}});
