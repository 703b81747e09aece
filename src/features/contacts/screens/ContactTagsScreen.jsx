import { countOf } from '@lapel/functions/shared/text';
import { useMemo, useState } from 'react';
import { IconButton, MenuRow, QueryList, Screen } from '../../../components';
import RenameTagSheet from '../components/RenameTagSheet';
import { useOpenContactList } from '../hooks/useContactFilters';
import { useContacts } from '../hooks/useContacts';
import { useTagActions } from '../hooks/useTagActions';
import { countTags } from '../services/tags';

const EMPTY_STATE = {
  icon: 'pricetags-outline',
  title: 'No tags yet',
  hint: "Add one on a contact's profile, or select several contacts and tag them together.",
};

export default function ContactTagsScreen() {
  const query = useContacts();
  const tags = useMemo(() => query.data && countTags(query.data), [query.data]);
  const { deleteTag } = useTagActions();
  const [renamedTag, setRenamedTag] = useState(null);

  return (
    <Screen title="Tags">
      <QueryList
        query={{ ...query, data: tags }}
        row={TagRow}
        rowProps={{ onRename: setRenamedTag, onDelete: deleteTag }}
        empty={EMPTY_STATE}
      />
      {renamedTag && <RenameTagSheet tag={renamedTag} onClosed={() => setRenamedTag(null)} />}
    </Screen>
  );
}

function TagRow({ item: { label, count }, onRename, onDelete }) {
  const openContactList = useOpenContactList();
  return (
    <MenuRow
      icon="pricetag-outline"
      title={label}
      hint={countOf(count, 'contact')}
      onPress={() => openContactList({ tag: label })}
      trailing={
        <>
          <IconButton
            icon="create-outline"
            size={20}
            label={`Rename ${label}`}
            onPress={() => onRename(label)}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            label={`Delete ${label}`}
            onPress={() => onDelete(label)}
          />
        </>
      }
    />
  );
}
