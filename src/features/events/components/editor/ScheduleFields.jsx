import { instantAt } from '@lapel/functions/shared/dates';
import { useWatch } from 'react-hook-form';
import {
  Columns,
  DateField,
  FormField,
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
        <Columns gap="lg">
          <FormField
            form={form}
            name="startDate"
            as={DateField}
            label="Start date"
            timezone={timezone}
            onChange={(value) => handleStartChange({ startDate: value })}
          />
          <FormField
            form={form}
            name="startTime"
            as={TimeField}
            label="Start time"
            onChange={(value) => handleStartChange({ startTime: value })}
          />
        </Columns>
        <Columns gap="lg">
          <FormField
            form={form}
            name="endDate"
            as={DateField}
            label="End date"
            timezone={timezone}
            onChange={validateEnd}
          />
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label="End time"
            onChange={validateEnd}
          />
        </Columns>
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
