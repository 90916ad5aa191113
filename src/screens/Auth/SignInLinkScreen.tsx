import {useEffect, useEffectEvent} from 'react';
import {isTransientError} from '../../api/apiError';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {LoadingState} from '../../components/StateViews';
import type {ScreenProps} from '../../navigation/types';
import {AuthLayout} from './AuthLayout';
import {useEmailVerification} from './useEmailVerification';

export function SignInLinkScreen({navigation, route}: ScreenProps<'SignInLink'>) {
  const {run, error} = useEmailVerification();
  const verifyLink = () => run({linkToken: route.params.linkToken});
  const verifyOnMount = useEffectEvent(verifyLink);
  useEffect(() => {
    verifyOnMount();
  }, []);

  if (!error) {
    return (
      <AuthLayout title="Signing you in" message="This takes just a moment.">
        <LoadingState />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="That didn’t work" message="We couldn’t sign you in with this link.">
      <ErrorBanner error={error} />
      {isTransientError(error) && <Button label="Retry" onPress={verifyLink} />}
      <Button label="Back to sign-in" variant="secondary" onPress={navigation.popToTop} />
    </AuthLayout>
  );
}
