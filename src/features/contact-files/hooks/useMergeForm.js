import { planMerge } from '@lapel/functions/shared/contact-files/planMerge';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useContactsById } from './useContactsById';
import { useMergeWriter } from './useMergeWriter';
import { useRegion } from './useRegion';

const NO_IDS = [];

/** `plan` is null unless at least two contacts, at most one with an account, are included. */
export function useMergeForm(contactIds = NO_IDS) {
  const navigation = useNavigation();
  const region = useRegion();
  const applyMerges = useMergeWriter();
  const liveQuery = useContactsById(contactIds);
  const [excludedIds, setExcludedIds] = useState([]);
  const [choices, setChoices] = useState({});
  // The duplicates disappear on submit, while the screen is still animating out.
  const [submittedQuery, setSubmittedQuery] = useState(null);

  const query = submittedQuery ?? liveQuery;
  const isIncluded = ({ id }) => !excludedIds.includes(id);
  const includedContacts = (query.data ?? []).filter(isIncluded);
  const accountCount = includedContacts.filter(({ contactUserId }) => contactUserId).length;
  const canMerge = includedContacts.length > 1 && accountCount <= 1;
  const plan = canMerge ? planMerge(includedContacts, { choices, region }) : null;

  function toggleContact(contact) {
    const otherIds = excludedIds.filter((id) => id !== contact.id);
    setExcludedIds(isIncluded(contact) ? [...otherIds, contact.id] : otherIds);
  }

  async function submitMerge() {
    setSubmittedQuery(query);
    if (await applyMerges([plan])) navigation.goBack();
    else setSubmittedQuery(null);
  }

  return {
    query,
    plan,
    isSubmitting: submittedQuery !== null,
    isIncluded,
    toggleContact,
    chooseValue: (key, value) => setChoices({ ...choices, [key]: value }),
    submitMerge,
  };
}
