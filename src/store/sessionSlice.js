import { createSlice } from '@reduxjs/toolkit';

const assign = (field) => (state, action) => {
  state[field] = action.payload;
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    uid: null,
    // Set until Auth has forgotten the person, which on a hanging connection can outlast a restart.
    isSigningOut: false,
    activeOrgId: null,
    themeChoice: 'system',
    pendingLink: null,
    isOnline: true,
  },
  reducers: {
    restored: (state, { payload }) => ({ ...state, ...payload }),
    userChanged: assign('uid'),
    signOutBegan: (state) => ({
      ...state,
      uid: null,
      isSigningOut: true,
      activeOrgId: null,
      pendingLink: null,
    }),
    signOutEnded: (state) => ({ ...state, isSigningOut: false }),
    orgChosen: assign('activeOrgId'),
    themeChosen: assign('themeChoice'),
    linkRequested: assign('pendingLink'),
    linkHandled: (state) => ({ ...state, pendingLink: null }),
    networkChanged: assign('isOnline'),
  },
});

export const sessionActions = sessionSlice.actions;
