import { MAX_DETAIL_LENGTH } from '@lapel/functions/shared/contacts/connection';
import { addDays } from '@lapel/functions/shared/dates';
import { fold } from '@lapel/functions/shared/text';
import { useWatch } from 'react-hook-form';
import { Carousel, Chip, DateField, FormField, Stack } from '../../../../components';
import { useToday } from '../../../../data';
import { space } from '../../../../theme';

const MAX_SUGGESTION_COUNT = 8;

/** Where and when the user met a contact. `suggestions` come from `useMeetingSuggestions`. */
export default function MeetingFields({ form, suggestions }) {
  const today = useToday();
  const metAt = useWatch({ control: form.control, name: 'metAt' });
  const matchingSuggestions = suggestions
    .filter(({ label }) => label !== metAt && fold(label).includes(fold(metAt.trim())))
    .slice(0, MAX_SUGGESTION_COUNT);

  function applySuggestion({ label, date }) {
    form.setValue('metAt', label, { shouldDirty: true });
    if (date) form.setValue('metOn', date, { shouldDirty: true });
  }

  const datePresets = [
    { label: 'Today', value: today },
    { label: 'Yesterday', value: addDays(today, -1) },
  ];
  return (
    <>
      <Stack gap="xs">
        <FormField
          form={form}
          name="metAt"
          label="Where you met"
          placeholder="An event or a place"
          maxLength={MAX_DETAIL_LENGTH}
        />
        {matchingSuggestions.length > 0 && (
          <Carousel gap={space.sm}>
            {matchingSuggestions.map((suggestion) => (
              <Chip
                key={suggestion.label}
                icon={suggestion.eventId ? 'calendar-outline' : 'location-outline'}
                label={suggestion.label}
                onPress={() => applySuggestion(suggestion)}
              />
            ))}
          </Carousel>
        )}
      </Stack>
      <FormField
        form={form}
        name="metOn"
        as={DateField}
        label="When you met"
        max={today}
        presets={datePresets}
        clearable
      />
    </>
  );
}
