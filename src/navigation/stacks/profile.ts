import {EditProfileScreen} from '../../screens/Profile/EditProfileScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    EditProfile: undefined;
  }
}

export const profileScreens = [defineScreen('EditProfile', EditProfileScreen, {linkPath: 'profile/edit'})];
