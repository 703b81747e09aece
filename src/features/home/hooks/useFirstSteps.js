import {
  buildFirstEventQuery,
  buildFirstMembershipsQuery,
} from '@lapel/functions/shared/queries/home';
import { useCollection, useDraft } from '../../../data';
import { useLatestPosts } from '../../news';
import { useActiveOrg } from '../../organizations';

/** The setup checklist of the active organization. Its queries require the staff role. */
export function useFirstSteps() {
  const { orgId } = useActiveOrg();
  const [isHidden, setHidden] = useDraft(`first-steps-hidden:${orgId}`, false);
  const { data: memberships } = useCollection(
    isHidden ? null : buildFirstMembershipsQuery({ orgId }),
  );
  const { data: events } = useCollection(isHidden ? null : buildFirstEventQuery({ orgId }));
  const { data: posts } = useLatestPosts();

  const steps = [
    {
      routeName: 'Invite',
      icon: 'person-add-outline',
      title: 'Invite your members',
      hint: 'Share the code or its link.',
      isDone: memberships?.length > 1,
    },
    {
      routeName: 'EventEditor',
      icon: 'calendar-outline',
      title: 'Plan your first event',
      hint: 'Add tickets and an agenda, then publish.',
      isDone: events?.length > 0,
    },
    {
      routeName: 'ComposePost',
      icon: 'megaphone-outline',
      title: 'Say hello',
      hint: 'Your first post greets everyone who joins.',
      isDone: posts?.length > 0,
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  const isLoaded = Boolean(memberships && events && posts);

  return {
    steps,
    doneCount,
    isVisible: isLoaded && doneCount < steps.length,
    hideSteps: () => setHidden(true),
  };
}
