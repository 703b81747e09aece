import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton, Inline, useDialogs } from '../../../../components';
import { fonts, radius, themedStyles, useTheme } from '../../../../theme';
import EditorInput from './EditorInput';

const MIN_CELL_WIDTH = 104;

const replaceAt = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index + 1),
];

/** Edits a table as a grid. The first of `block.rows` is the header. */
export default function TableBlock({ block, editor }) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { choose } = useDialogs();
  const { rows } = block;
  const setRows = (nextRows) => editor.updateEmbed(block.id, { rows: nextRows });

  const addRow = () => setRows([...rows, rows[0].map(() => '')]);
  const addColumn = () => setRows(rows.map((row) => [...row, '']));

  async function openRemoveMenu() {
    const choice = await choose({
      title: 'Remove',
      options: [
        rows.length > 1 && { value: 'row', label: 'Last row', icon: 'reorder-four-outline' },
        rows[0].length > 1 && { value: 'column', label: 'Last column', icon: 'pause-outline' },
        { value: 'table', label: 'Whole table', icon: 'trash-outline', danger: true },
      ],
    });
    if (choice === 'row') setRows(rows.slice(0, -1));
    if (choice === 'column') setRows(rows.map((row) => row.slice(0, -1)));
    if (choice === 'table') editor.removeEmbed(block.id);
  }

  const renderRow = (row, rowIndex) => (
    <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
      {row.map((cell, columnIndex) => (
        <EditorInput
          key={columnIndex}
          label={`Row ${rowIndex + 1}, column ${columnIndex + 1}`}
          placeholder={rowIndex === 0 ? 'Heading' : undefined}
          variant="body"
          submitBehavior="blurAndSubmit"
          value={cell}
          onChangeText={(text) =>
            setRows(replaceAt(rows, rowIndex, replaceAt(row, columnIndex, text)))
          }
          style={[
            styles.cell,
            { width: MIN_CELL_WIDTH * fontScale },
            rowIndex === 0 && styles.headerCell,
            columnIndex > 0 && styles.innerCell,
          ]}
        />
      ))}
    </View>
  );

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.frame}
        contentContainerStyle={styles.grow}
      >
        <View style={styles.grow}>{rows.map(renderRow)}</View>
      </ScrollView>
      <Inline>
        <Button
          kind="neutral"
          size="small"
          icon="add"
          title="Row"
          label="Add row"
          onPress={addRow}
        />
        <Button
          kind="neutral"
          size="small"
          icon="add"
          title="Column"
          label="Add column"
          onPress={addColumn}
        />
        <View style={styles.grow} />
        <IconButton
          icon="trash-outline"
          size={20}
          label="Remove from table"
          onPress={openRemoveMenu}
        />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.field },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: 10, paddingTop: 11, paddingBottom: 11 },
  headerCell: { fontFamily: fonts.semiBold },
  innerCell: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.border },
}));
