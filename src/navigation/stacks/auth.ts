import {NameScreen} from '../../screens/Auth/NameScreen';
import {SignInCodeScreen} from '../../screens/Auth/SignInCodeScreen';
import {SignInLinkScreen} from '../../screens/Auth/SignInLinkScreen';
import {SignInScreen} from '../../screens/Auth/SignInScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    SignIn: undefined;
    SignInCode: {email: string};
    SignInLink: {linkToken: string};
    Name: undefined;
  }
}

export const signedOutScreens = [
  defineScreen('SignIn', SignInScreen),
  defineScreen('SignInCode', SignInCodeScreen),
  defineScreen('SignInLink', SignInLinkScreen, {linkPath: 'sign-in/:linkToken'}),
];

export const onboardingScreens = [defineScreen('Name', NameScreen)];
