import { countOf } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider, Notice, Sheet, Text } from '../../../components';
import { space } from '../../../theme';

const renderProblem = ({ item }) => <Text style={styles.problem}>{item}</Text>;

/** Shows the first of `problems`, and all of them in a sheet. */
export default function ProblemsNotice({ problems }) {
  const [isOpen, setOpen] = useState(false);
  if (problems.length === 0) return null;

  const title = `${countOf(problems.length, 'thing')} to check`;
  const seeAll = {
    title: 'See all',
    label: 'See all things to check',
    onPress: () => setOpen(true),
  };
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={problems[0]}
        action={problems.length > 1 && seeAll}
      />
      <Sheet tall scroll={false} visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <FlatList
          data={problems}
          renderItem={renderProblem}
          ItemSeparatorComponent={Divider}
          tabIndex={0}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: space.md },
});
