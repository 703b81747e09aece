import { refuse } from '@lapel/functions/shared/refusal';
import { useController } from 'react-hook-form';
import { TextField, useParsedText } from '../../../../components';
import { parseCoordinates } from '../../services/coordinates';

const NO_COORDINATES_MESSAGE =
  "We can't find a pin in that. Drop a pin in your maps app and paste its coordinates, like 47.6114, -122.3493.";

/** Edits both coordinates as one text. Bind it to `lat`; it sets `lng` through `control`. */
export default function PinField({ control, ...latitudeField }) {
  const { field: longitudeField } = useController({ control, name: 'lng' });
  const textProps = useParsedText({
    ...latitudeField,
    parse: (text) => parseCoordinates(text)?.lat ?? refuse('invalid', NO_COORDINATES_MESSAGE),
    write: (lat) => `${lat}, ${longitudeField.value}`,
  });

  function handleChange(text) {
    longitudeField.onChange(parseCoordinates(text)?.lng ?? null);
    textProps.onChange(text);
  }

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...latitudeField}
      {...textProps}
      onChange={handleChange}
    />
  );
}
