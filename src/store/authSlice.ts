import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AuthSession, User} from '../../domain/api/accounts';

export interface AuthState {
  isRestored: boolean;
  authSession: AuthSession | null;
  /** True after the server refused the token. */
  hasExpired: boolean;
}

const initialState: AuthState = {isRestored: false, authSession: null, hasExpired: false};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    setAuthSession: (_state, {payload}: PayloadAction<AuthSession | null>) => ({
      isRestored: true,
      authSession: payload,
      hasExpired: false,
    }),
    setUser(state, {payload}: PayloadAction<User>) {
      if (state.authSession) {
        state.authSession.user = payload;
      }
    },
    clearAuthSession: (_state, {payload}: PayloadAction<{hasExpired: boolean}>) => ({
      isRestored: true,
      authSession: null,
      ...payload,
    }),
  },
});

export const {setAuthSession, setUser, clearAuthSession} = authSlice.actions;
