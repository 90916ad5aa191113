import {ClaimScreen} from '../../screens/Profile/ClaimScreen';
import {EditProfileScreen} from '../../screens/Profile/EditProfileScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Claim: {claimToken: string};
    EditProfile: undefined;
  }
}

export const profileScreens = [
  defineScreen('Claim', ClaimScreen, {linkPath: 'claim/:claimToken'}),
  defineScreen('EditProfile', EditProfileScreen, {linkPath: 'profile/edit'}),
];
