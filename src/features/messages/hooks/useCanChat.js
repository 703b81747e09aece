import { useActiveOrg } from '../../organizations';

/** Whether the user can take part in direct chats and groups of the active organization. */
export function useCanChat() {
  const { inStanding, isStaff } = useActiveOrg();
  return inStanding || isStaff;
}
