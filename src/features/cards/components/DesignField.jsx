import { buildCardTheme, DESIGNS } from '@lapel/functions/shared/cards/designs';
import { memo } from 'react';
import { View } from 'react-native';
import { Carousel, Field, Text, Touchable } from '../../../components';
import { useDevice } from '../../../data';
import { radius, space, themedStyles } from '../../../theme';
import CardArt from './CardArt';

const THUMBNAIL_SCALE = 0.26;

export default function DesignField({ label, value, accent, onChange }) {
  const styles = useStyles();
  const { haptics } = useDevice();

  function selectDesign(design) {
    haptics.select();
    onChange(design);
  }

  return (
    <Field label={label}>
      <Carousel gap={space.xs} role="radiogroup" aria-label={label}>
        {Object.entries(DESIGNS).map(([design, { label: designLabel }]) => {
          const isSelected = design === value;
          return (
            <Touchable
              key={design}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => selectDesign(design)}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <DesignThumbnail design={design} accent={accent} />
              </View>
              <Text variant="caption" weight="medium" tone={isSelected ? 'accent' : 'secondary'}>
                {designLabel}
              </Text>
            </Touchable>
          );
        })}
      </Carousel>
    </Field>
  );
}

const DesignThumbnail = memo(function DesignThumbnail({ design, accent }) {
  const styles = useStyles();
  const { layout, colors, layers } = buildCardTheme({ design, accent });
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <View
      style={[
        styles.thumbnail,
        layout === 'centered' && styles.centered,
        layout === 'banner' && styles.banner,
        colorStyle,
      ]}
    >
      <CardArt layers={layers} scale={THUMBNAIL_SCALE} />
      <View
        style={[
          styles.photo,
          layout === 'editorial' && styles.trailingPhoto,
          { backgroundColor: colors.avatar },
        ]}
      />
      <View style={[styles.nameLine, { backgroundColor: colors.name }]} />
      <View style={[styles.roleLine, { backgroundColor: colors.mutedText }]} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  option: { alignItems: 'center', gap: 2, paddingTop: 6 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  selectedRing: { borderColor: colors.accent },
  thumbnail: {
    width: 92,
    height: 54,
    gap: 3,
    padding: 7,
    overflow: 'hidden',
    borderWidth: 0.5,
    borderRadius: radius.bubble,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  banner: { paddingTop: space.md },
  photo: {
    width: 15,
    height: 15,
    marginBottom: 2,
    borderWidth: 1,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
  trailingPhoto: { alignSelf: 'flex-end' },
  nameLine: { width: 32, height: 4, borderRadius: radius.pill },
  roleLine: { width: 42, height: 2, borderRadius: radius.pill, opacity: 0.6 },
}));
