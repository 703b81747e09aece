import { instantAt } from '@lapel/functions/shared/dates';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  DateField,
  FormField,
  Inline,
  Section,
  Stack,
  TimeField,
  TimeZoneField,
} from '../../../../components';
import { shiftEnd, shiftSalesEndDate } from '../../services/editorValues';

const FIELD_NAMES = ['startDate', 'startTime', 'endDate', 'endTime', 'timezone'];

export default function ScheduleFields({ form, isDraft }) {
  const [startDate, startTime, endDate, endTime, timezone] = useWatch({
    control: form.control,
    name: FIELD_NAMES,
  });
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const validateEnd = () => form.trigger(['endDate', 'endTime']);

  function handleStartChange(change) {
    const previous = { startDate, startTime, endDate, endTime };
    const next = { ...previous, ...change };
    const end = shiftEnd(previous, next);
    setField('endDate', end.endDate);
    setField('endTime', end.endTime);
    // A deadline that has been announced stays where it is.
    if (isDraft) {
      form.getValues('ticketTypes').forEach(({ salesEndDate }, index) => {
        setField(
          `ticketTypes.${index}.salesEndDate`,
          shiftSalesEndDate(salesEndDate, previous, next),
        );
      });
    }
    validateEnd();
  }

  return (
    <Section title="When">
      <Stack gap="xl">
        <Inline gap="lg" align="flex-start">
          <FormField
            form={form}
            name="startDate"
            as={DateField}
            label="Start date"
            timezone={timezone}
            onChange={(value) => handleStartChange({ startDate: value })}
            style={styles.date}
          />
          <FormField
            form={form}
            name="startTime"
            as={TimeField}
            label="Start time"
            onChange={(value) => handleStartChange({ startTime: value })}
            style={styles.time}
          />
        </Inline>
        <Inline gap="lg" align="flex-start">
          <FormField
            form={form}
            name="endDate"
            as={DateField}
            label="End date"
            timezone={timezone}
            onChange={validateEnd}
            style={styles.date}
          />
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label="End time"
            onChange={validateEnd}
            style={styles.time}
          />
        </Inline>
        <FormField
          form={form}
          name="timezone"
          as={TimeZoneField}
          label="Time zone"
          hint="The venue's. People elsewhere also see their own time."
          at={instantAt({ date: startDate, time: startTime, timezone }).getTime()}
        />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  date: { flex: 4 },
  time: { flex: 3 },
});
