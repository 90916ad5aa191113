import {useState} from 'react';
import type {IdentityProviderName} from '../../../domain/api/accounts';
import {oauthRoutes} from '../../../domain/api/oauth';
import {buildRoutePath} from '../../../domain/api/route';
import {accountApi} from '../../api/accounts';
import {isApiError} from '../../api/apiError';
import {AppleMark, GoogleMark} from '../../assets/ProviderMarks';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Divider, Row} from '../../components/Layout';
import {useServices} from '../../services/context';
import {startAuthSession} from '../../store/authThunks';
import {useAppDispatch} from '../../store/hooks';

const PROVIDERS = {
  apple: {
    name: 'Apple',
    variant: 'black',
    mark: <AppleMark />,
    endpoint: accountApi.endpoints.signInWithApple,
  },
  google: {
    name: 'Google',
    variant: 'secondary',
    mark: <GoogleMark />,
    endpoint: accountApi.endpoints.signInWithGoogle,
  },
} as const;

export function ProviderButtons({providers}: {providers: IdentityProviderName[]}) {
  const dispatch = useAppDispatch();
  const {identity, serverUrl} = useServices();
  const [state, setState] = useState<{activeProvider?: IdentityProviderName; errorMessage?: string}>({});

  const signInWithProvider = async (provider: IdentityProviderName) => {
    const {name, endpoint} = PROVIDERS[provider];
    setState({activeProvider: provider});
    try {
      const grant = await identity.authorize(
        serverUrl + buildRoutePath(oauthRoutes.startAuthorization, {params: {provider}}),
      );
      if (grant) {
        await dispatch(
          startAuthSession(await dispatch(endpoint.initiate({body: grant}, {track: false})).unwrap()),
        );
      } else {
        setState({errorMessage: `Sign-in with ${name} was cancelled.`});
      }
    } catch (error) {
      setState({
        errorMessage: isApiError(error)
          ? error.message
          : `Sign-in with ${name} didn’t work. Try again, or use your email.`,
      });
    }
  };

  return (
    <>
      <Row>
        <Divider grow />
        <AppText variant="detail" color="textMuted">
          or
        </AppText>
        <Divider grow />
      </Row>
      {state.errorMessage && <Banner tone="danger" message={state.errorMessage} />}
      {providers.map(provider => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDERS[provider].name}`}
          variant={PROVIDERS[provider].variant}
          leading={PROVIDERS[provider].mark}
          isLoading={state.activeProvider === provider}
          disabled={state.activeProvider !== undefined}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </>
  );
}
