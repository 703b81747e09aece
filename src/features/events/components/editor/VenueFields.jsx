import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FormField, Section, Stack } from '../../../../components';
import PinField from './PinField';

export default function VenueFields({ form }) {
  const [showsCoordinates, setShowsCoordinates] = useState(() => form.getValues('lat') !== null);

  return (
    <Section title="Where">
      <Stack gap="xl">
        <FormField
          form={form}
          name="venueName"
          label="Venue"
          placeholder="The building or room"
          autoCapitalize="words"
        />
        <Stack gap="sm">
          <FormField
            form={form}
            name="address"
            label="Address"
            placeholder="Street and city"
            hint="It opens in people's maps app."
            autoCapitalize="words"
          />
          {!showsCoordinates && (
            <Button
              kind="tinted"
              size="small"
              icon="location-outline"
              title="Set an exact pin"
              onPress={() => setShowsCoordinates(true)}
              style={styles.pinButton}
            />
          )}
        </Stack>
        {showsCoordinates && (
          <FormField
            form={form}
            name="lat"
            as={PinField}
            control={form.control}
            label="Exact pin"
            placeholder="Map link or coordinates"
            hint="Optional. Paste it from your maps app."
          />
        )}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  pinButton: { alignSelf: 'flex-start' },
});
