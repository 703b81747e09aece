import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FormField, Inline, NumberField, Section, Stack } from '../../../../components';

export default function VenueFields({ form }) {
  const [showsCoordinates, setShowsCoordinates] = useState(
    () => form.getValues('lat') !== null || form.getValues('lng') !== null,
  );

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
          <Inline gap="lg" align="flex-start">
            <FormField
              form={form}
              name="lat"
              as={NumberField}
              label="Latitude"
              placeholder="47.6114"
              decimal
              signed
              style={styles.coordinate}
            />
            <FormField
              form={form}
              name="lng"
              as={NumberField}
              label="Longitude"
              placeholder="-122.3493"
              decimal
              signed
              style={styles.coordinate}
            />
          </Inline>
        )}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  pinButton: { alignSelf: 'flex-start' },
  coordinate: { flex: 1 },
});
