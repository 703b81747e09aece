import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sessionActions } from './sessionSlice';

const useField = (field) => useSelector((state) => state.session[field]);

function useAction(action) {
  const dispatch = useDispatch();
  return useCallback(
    (payload) => {
      dispatch(action(payload));
    },
    [dispatch, action],
  );
}

export const useOnline = () => useField('isOnline');

export const useThemeChoice = () => [
  useField('themeChoice'),
  useAction(sessionActions.themeChosen),
];

export const useActiveOrgId = () => [useField('activeOrgId'), useAction(sessionActions.orgChosen)];

/** Opens an app path or a Lapel URL as soon as the person is signed in and set up. */
export const useOpenLink = () => useAction(sessionActions.linkRequested);

export const usePendingLink = () => [
  useField('pendingLink'),
  useAction(sessionActions.linkHandled),
];
