import {ClaimScreen} from '../../screens/Profile/ClaimScreen';
import {DeleteAccountScreen} from '../../screens/Profile/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/Profile/EditProfileScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Claim: {claimToken: string};
    DeleteAccount: undefined;
    EditProfile: undefined;
  }
}

export const profileScreens = [
  defineScreen('Claim', ClaimScreen, {linkPath: 'claim/:claimToken'}),
  defineScreen('DeleteAccount', DeleteAccountScreen),
  defineScreen('EditProfile', EditProfileScreen, {linkPath: 'profile/edit'}),
];
