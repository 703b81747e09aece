import { StyleSheet, View } from 'react-native';
import {
  Button,
  Divider,
  Icon,
  Inline,
  Pill,
  Row,
  Sheet,
  SwitchRow,
  useDialogs,
} from '../../../components';

const SKIP_OPTION = { value: 'skip', label: "Don't import" };

/** Returns `mapping` with `field` at `columnIndex`, taken from any other column unless repeatable. */
function assignField(mapping, columnIndex, field) {
  return mapping.map((value, index) => {
    if (index === columnIndex) return field?.value ?? null;
    return value === field?.value && !field.isRepeatable ? null : value;
  });
}

function ColumnRow({ title, samples, field, onPress }) {
  const fieldLabel = (field ?? SKIP_OPTION).label;
  const subtitle = samples.slice(0, 3).join(', ').slice(0, 120);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}: ${fieldLabel}`}
      trailing={
        <Inline gap="xs" align="center" style={styles.field}>
          <Pill label={fieldLabel} tone={field ? 'accent' : 'neutral'} />
          <Icon name="chevron-down" size={16} />
        </Inline>
      }
      onPress={onPress}
    />
  );
}

export default function ColumnMappingSheet({ visible, importFile, fields, onClose }) {
  const { choose } = useDialogs();
  const { result, options, changeOptions } = importFile;
  const mapping = options.mapping ?? result.mapping;
  const findField = (value) => fields.find((field) => field.value === value);

  async function chooseField(title, columnIndex) {
    const value = await choose({
      title,
      options: [SKIP_OPTION, ...fields],
      value: mapping[columnIndex] ?? SKIP_OPTION.value,
    });
    if (value) changeOptions({ mapping: assignField(mapping, columnIndex, findField(value)) });
  }

  function renderColumn({ header, samples }, columnIndex) {
    if (samples.length === 0) return null;
    const title = header || `Column ${columnIndex + 1}`;
    return (
      <ColumnRow
        key={columnIndex}
        title={title}
        samples={samples}
        field={findField(mapping[columnIndex])}
        onPress={() => chooseField(title, columnIndex)}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title="Columns"
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        <SwitchRow
          title="The file has column names"
          value={options.hasHeader ?? result.hasHeader}
          onChange={(hasHeader) => changeOptions({ hasHeader, mapping: undefined })}
        />
        <Divider />
        {result.columns.map(renderColumn)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1 },
});
