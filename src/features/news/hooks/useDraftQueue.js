import { getPostPath } from '@lapel/functions/shared/paths/news';
import { createChange, removeChange, SERVER_TIME, useData, useOutbox } from '../../../data';

const SAVE_COMMAND = 'savePostDraft';

/** Saves and deletes one draft through the outbox, so both work offline and follow image uploads. */
export function useDraftQueue({ orgId, postId, isOnServer }) {
  const data = useData();
  const { operations, discard } = useOutbox();
  const queuedSaves = operations.filter(
    ({ command, input }) =>
      command === SAVE_COMMAND && input.orgId === orgId && input.postId === postId,
  );

  const discardQueuedSaves = () => Promise.all(queuedSaves.map(({ id }) => discard(id)));

  /** Replaces any earlier queued save. `targetPostId` differs from `postId` when saving a copy. */
  async function enqueueSave(edit, targetPostId = postId) {
    const { content } = edit;
    const draft = { ...content, orgId, status: 'draft', revision: 0, updatedAt: SERVER_TIME };
    const createsPost = !isOnServer || targetPostId !== postId;
    await data.enqueue(
      SAVE_COMMAND,
      { ...edit, orgId, postId: targetPostId },
      {
        label: 'Draft post',
        text: `${content.title}\n\n${content.body}`.trim(),
        preview: createsPost ? [createChange(getPostPath(orgId, targetPostId), draft)] : [],
      },
    );
    await discardQueuedSaves();
  }

  async function enqueueDelete() {
    const preview = [removeChange(getPostPath(orgId, postId))];
    await data.enqueue('deletePostDraft', { orgId, postId }, { label: 'Deleted draft', preview });
    await discardQueuedSaves();
  }

  return { queuedEdit: queuedSaves.at(-1)?.input, enqueueSave, enqueueDelete, discardQueuedSaves };
}
