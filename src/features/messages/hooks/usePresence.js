import { getThreadLink, PRESENCE_INTERVAL_MS } from '@lapel/functions/shared/messages';
import { useEffect } from 'react';
import { SERVER_TIME, useData, useOnline } from '../../../data';
import { useIsScreenVisible, useQuietLink } from '../../notifications';
import { saveConversationState } from '../services/conversationState';

/** Suppresses the thread's notifications while it is visible, in the app and on the server. */
export function usePresence({ id: conversationId, kind }) {
  const data = useData();
  const isOnline = useOnline();
  const isVisible = useIsScreenVisible();
  const isReporting = isVisible && isOnline && kind !== 'eventRoom';

  useQuietLink(getThreadLink(conversationId));

  useEffect(() => {
    if (!isReporting) return undefined;
    const savePresence = (activeAt) => saveConversationState(data, conversationId, { activeAt });
    savePresence(SERVER_TIME);
    const timer = setInterval(() => savePresence(SERVER_TIME), PRESENCE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      savePresence(null);
    };
  }, [isReporting, data, conversationId]);
}
