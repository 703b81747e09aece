import { describeContacts } from '../services/contactActions';
import { applyTagChanges, includesTag } from '../services/tags';
import { useContacts } from './useContacts';
import { useUndoableActions } from './useUndoableActions';

/** Renames or deletes a tag on every contact. Renaming to an existing tag merges the two. */
export function useTagActions() {
  const contacts = useContacts().data ?? [];
  const { updateContacts } = useUndoableActions();

  function replaceTag(tag, addedTags, messagePrefix) {
    const taggedContacts = contacts.filter(({ tags }) => includesTag(tags, tag));
    const getFields = ({ tags }) => ({
      tags: applyTagChanges(tags, { removedTags: [tag], addedTags }),
    });
    const message = `${messagePrefix} ${describeContacts(taggedContacts)}`;
    return updateContacts(taggedContacts, getFields, message);
  }

  return {
    renameTag: (tag, nextTag) => replaceTag(tag, [nextTag], `Renamed to "${nextTag}" for`),
    deleteTag: (tag) => replaceTag(tag, [], `Removed "${tag}" from`),
  };
}
