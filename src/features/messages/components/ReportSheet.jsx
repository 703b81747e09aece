import { buildExcerpt } from '@lapel/functions/shared/messages';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  reportSchema,
} from '@lapel/functions/shared/reports';
import { StyleSheet, View } from 'react-native';
import {
  Field,
  FormField,
  RadioMark,
  Sheet,
  SubmitButton,
  Text,
  toast,
  Touchable,
  useSchemaForm,
} from '../../../components';
import { useData } from '../../../data';
import { space } from '../../../theme';
import { reportMessage } from '../services/messageWrites';
import Quote from './Quote';

const EMPTY_REPORT = { reason: null, details: '' };

/** A null `message` closes the sheet. */
export default function ReportSheet({ message, onClose }) {
  const data = useData();
  const form = useSchemaForm({ schema: reportSchema, defaultValues: EMPTY_REPORT });

  const handleSubmit = form.submit(async (report) => {
    await reportMessage(data, message, report);
    onClose();
    form.reset(EMPTY_REPORT);
    toast.show('Reported. Staff will take a look.');
  });

  return (
    <Sheet
      visible={Boolean(message)}
      title="Report message"
      onClose={onClose}
      footer={<SubmitButton form={form} title="Send report" onPress={handleSubmit} />}
    >
      {message && <Quote quote={buildExcerpt(message)} />}
      <Text variant="secondary">
        {"Staff will see this one message and your name. The sender won't be notified."}
      </Text>
      <FormField form={form} name="reason" as={ReasonField} label="Reason" />
      <FormField
        form={form}
        name="details"
        label="Details (optional)"
        multiline
        minLines={1}
        maxLength={MAX_REPORT_DETAILS_LENGTH}
      />
    </Sheet>
  );
}

function ReasonField({ label, value, onChange, error }) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        {Object.entries(REPORT_REASON_LABELS).map(([reason, reasonLabel]) => {
          const isSelected = reason === value;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(reason)}
              style={styles.reason}
            >
              <RadioMark isSelected={isSelected} />
              <Text>{reasonLabel}</Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: space.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
