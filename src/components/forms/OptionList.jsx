import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import EmptyState from '../EmptyState';
import Gutter from '../Gutter';
import Icon from '../Icon';
import RadioMark from '../RadioMark';
import Row from '../Row';
import SearchBar from '../SearchBar';
import Text from '../Text';
import { searchOptions } from './searchOptions';

const NO_MATCHES = { icon: 'search-outline', title: 'No matches', hint: 'Try another word.' };
const NO_OPTIONS = { title: 'Nothing to choose from yet' };

/** A list long enough to search starts with the current choice. */
export default function OptionList({ options, value, searchable, onPick }) {
  const [typed, setTyped] = useState('');
  const [openedWith] = useState(value);
  const current = options.filter((option) => option.value === openedWith);
  return (
    <>
      {searchable && <SearchBar value={typed} onChange={setTyped} />}
      <Gutter padded={false} style={styles.list}>
        <FlatList
          role="radiogroup"
          data={searchable ? searchOptions([...current, ...options], typed) : options}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => (
            <Option option={item} isChosen={item.value === value} onPick={onPick} />
          )}
          ListEmptyComponent={<EmptyState compact {...(typed ? NO_MATCHES : NO_OPTIONS)} />}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </Gutter>
    </>
  );
}

function Option({ option, isChosen, onPick }) {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      leading={option.icon ? <Icon name={option.icon} /> : option.leading}
      title={
        isChosen ? (
          <Text tone="accent" weight="medium">
            {option.label}
          </Text>
        ) : (
          <Text>{option.label}</Text>
        )
      }
      subtitle={option.hint}
      lines={2}
      trailing={<RadioMark isSelected={isChosen} />}
      onPress={() => onPick(option.value)}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1, marginHorizontal: -space.gutter },
  content: { paddingBottom: space.lg },
});
