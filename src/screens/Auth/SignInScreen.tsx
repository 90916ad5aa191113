import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import {useContext} from 'react';
import {useForm} from 'react-hook-form';
import {emailSignInRequestSchema} from '../../../domain/api/accounts';
import {accountApi} from '../../api/accounts';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {EMAIL_INPUT_PROPS, TextField} from '../../components/form/TextField';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {PendingScreenNameContext} from '../../navigation/pendingScreenNameContext';
import type {ScreenParams, ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {AuthLayout} from './AuthLayout';
import {LegalNotice} from './LegalNotice';
import {ProviderButtons} from './ProviderButtons';

const LINK_PURPOSES: Record<string, string> = {
  Claim: 'open your invitation',
  Event: 'see the event and register',
  Order: 'see your order',
} satisfies Partial<Record<keyof ScreenParams, string>>;

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const hasExpired = useAppSelector(state => state.auth.hasExpired);
  const pendingScreenName = useContext(PendingScreenNameContext);
  // `useServerConfig` adds nothing here: responses are stored per user.
  const {data: config, error: configError, isFetching, refetch} = accountApi.useGetConfigQuery();
  const [requestEmailSignIn] = accountApi.useRequestEmailSignInMutation();
  const form = useForm({resolver: zodResolver(emailSignInRequestSchema), defaultValues: {email: ''}});
  const submission = useFormSubmit(form, async body => {
    await requestEmailSignIn({body}).unwrap();
    navigation.navigate('SignInCode', body);
  });

  return (
    <AuthLayout
      title="Welcome to Turnout"
      message={
        pendingScreenName
          ? `Sign in to ${LINK_PURPOSES[pendingScreenName] ?? 'open your link'}. If you’re new, this creates your account.`
          : 'Your tickets, your schedule and the causes you show up for.'
      }>
      {hasExpired && <Banner message="You were signed out. Please sign in again." />}
      <FormField form={form} name="email">
        {field => (
          <TextField
            {...field}
            {...EMAIL_INPUT_PROPS}
            label="Email"
            icon={Mail}
            placeholder="you@example.org"
            enterKeyHint="send"
            onSubmitEditing={submission.run}
          />
        )}
      </FormField>
      <SubmitButton action={submission} label="Email me a sign-in link" />
      {!config && configError && (
        <Banner
          tone="neutral"
          message="Other ways to sign in didn’t load."
          trailing={
            <Button isCompact variant="secondary" label="Reload" isLoading={isFetching} onPress={refetch} />
          }
        />
      )}
      {config && config.identityProviders.length > 0 && (
        <ProviderButtons providers={config.identityProviders} />
      )}
      {config && <LegalNotice termsUrl={config.termsUrl} privacyUrl={config.privacyUrl} />}
    </AuthLayout>
  );
}
