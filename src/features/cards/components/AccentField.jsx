import { ACCENT_PATTERN, ACCENT_PRESETS, buildFill } from '@lapel/functions/shared/cards/designs';
import { useState } from 'react';
import { View } from 'react-native';
import { Carousel, Field, Icon, Stack, TextField, Touchable } from '../../../components';
import { useDevice } from '../../../data';
import { radius, space, themedStyles } from '../../../theme';

const isPreset = (color) => ACCENT_PRESETS.some((preset) => preset.value === color);

export default function AccentField({ label, value, onChange }) {
  const { haptics } = useDevice();
  const [isCustomRequested, setIsCustomRequested] = useState(false);
  const isCustom = isCustomRequested || !isPreset(value);

  function selectPreset(color) {
    haptics.select();
    setIsCustomRequested(false);
    onChange(color);
  }

  return (
    <Stack>
      <Field label={label}>
        <Carousel gap={space.xs} role="radiogroup" aria-label={label}>
          <Swatch
            label="Your own color"
            icon="color-palette-outline"
            color={isCustom ? value : null}
            isSelected={isCustom}
            onPress={() => setIsCustomRequested(true)}
          />
          {ACCENT_PRESETS.map((preset) => (
            <Swatch
              key={preset.value}
              label={preset.label}
              color={preset.value}
              isSelected={!isCustom && preset.value === value}
              onPress={() => selectPreset(preset.value)}
            />
          ))}
        </Carousel>
      </Field>
      {isCustom && <HexColorField value={value} onChange={onChange} />}
    </Stack>
  );
}

function Swatch({ label, color, isSelected, icon = isSelected && 'checkmark', onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.ring, isSelected && styles.selectedRing]}
      onPress={onPress}
    >
      <View style={[styles.swatch, color && { backgroundColor: color }]}>
        {icon && <Icon name={icon} size={19} color={color && buildFill(color).text} />}
      </View>
    </Touchable>
  );
}

function parseHexColor(text) {
  const color = `#${text.trim().replace('#', '').toUpperCase()}`;
  return ACCENT_PATTERN.test(color) ? color : null;
}

/** Calls `onChange` only with a complete colour, so the preview never flickers while typing. */
function HexColorField({ value, onChange }) {
  const [typedText, setTypedText] = useState(null);
  const isInvalid = typedText !== null && !parseHexColor(typedText);

  function handleChange(text) {
    setTypedText(text);
    const color = parseHexColor(text);
    if (color) onChange(color);
  }

  return (
    <TextField
      label="Color code"
      hint="Your brand's six-character hex code. Text stays readable on any color."
      error={isInvalid ? 'Enter six characters, using 0 to 9 and A to F.' : undefined}
      value={typedText ?? value}
      autoCapitalize="characters"
      autoCorrect={false}
      onChange={handleChange}
      onBlur={() => setTypedText(null)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: space.target,
    height: space.target,
    marginTop: 6,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
