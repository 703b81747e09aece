import { buildCardTheme } from '@lapel/functions/shared/cards/designs';
import { hasLongName, listContactLines, listRoleLines } from '@lapel/functions/shared/cards/face';
import { initialsOf } from '@lapel/functions/shared/initials';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture, Text } from '../../../components';
import { radius, space } from '../../../theme';
import CardArt from './CardArt';

export const MIN_CARD_HEIGHT = 204;

const MAX_FONT_SCALE = 1.4;

/** Draws a result of `buildCard`. Only `card.name` is required. */
export default function CardFace({ card, style }) {
  const { design, accent } = card;
  const { layout, colors, layers } = useMemo(
    () => buildCardTheme({ design, accent }),
    [design, accent],
  );
  const layoutStyles = LAYOUT_STYLES[layout];
  const mutedStyle = [{ color: colors.mutedText }, layoutStyles.text];
  const nameStyle = hasLongName(card) ? styles.longName : layoutStyles.name;
  const lines = listContactLines(card);

  return (
    <View style={[styles.card, layoutStyles.card, { backgroundColor: colors.background }, style]}>
      <View style={[styles.outline, { borderColor: colors.border }]} />
      <CardArt layers={layers} />
      <View style={[styles.header, layoutStyles.header]}>
        <CardPhoto card={card} colors={colors} />
        {card.badge ? (
          <CardBadge badge={card.badge} color={colors.mutedText} layout={layout} />
        ) : null}
      </View>
      <View style={[styles.identity, layoutStyles.identity]}>
        <CardText variant="title" style={[{ color: colors.name }, layoutStyles.text, nameStyle]}>
          {card.name}
          {card.pronouns ? (
            <CardText variant="secondary" style={[styles.pronouns, { color: colors.mutedText }]}>
              {`  ${card.pronouns}`}
            </CardText>
          ) : null}
        </CardText>
        {listRoleLines(card).map((line) => (
          <CardText key={line} numberOfLines={2} style={[styles.role, mutedStyle]}>
            {line}
          </CardText>
        ))}
      </View>
      {lines.length > 0 && (
        <View style={[styles.lines, layoutStyles.lines]}>
          {lines.map((line) => (
            <CardText
              key={line}
              variant="secondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={mutedStyle}
            >
              {line}
            </CardText>
          ))}
        </View>
      )}
    </View>
  );
}

function CardText(props) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function CardPhoto({ card, colors }) {
  const colorStyle = { backgroundColor: colors.avatar, borderColor: colors.ring };
  return (
    <View aria-hidden style={[styles.photo, colorStyle]}>
      <Text variant="headline" allowFontScaling={false} style={{ color: colors.avatarText }}>
        {initialsOf(card.name)}
      </Text>
      {card.photoUrl ? (
        <Picture path={card.photoUrl} thumbnail style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

function CardBadge({ badge, color, layout }) {
  return (
    <View style={styles.badge}>
      {badge.logoUrl ? (
        <Picture path={badge.logoUrl} thumbnail style={styles.logo} />
      ) : (
        <Icon name="shield-checkmark" size={16} color={color} />
      )}
      <CardText
        variant="caption"
        weight="medium"
        numberOfLines={layout === 'banner' ? 1 : 2}
        style={[styles.badgeName, { color }]}
      >
        {badge.name}
      </CardText>
    </View>
  );
}

const CARD_RADIUS = 18;
const PADDING = 20;
// Keeps text clear of the art along the right edge.
const ART_INSET = 88;

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: 10,
    padding: PADDING,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: CARD_RADIUS },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  identity: { gap: 1 },
  longName: { fontSize: 16, lineHeight: 20 },
  // An undefined `lineHeight` inherits the name's, which Android would otherwise shrink to this one.
  pronouns: { lineHeight: undefined, letterSpacing: 0 },
  role: { fontSize: 14, lineHeight: 19 },
  lines: { gap: 1 },
  photo: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  badge: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  badgeName: { flexShrink: 1 },
  logo: { width: 20, height: 20, borderRadius: 6 },
});

const LAYOUT_STYLES = {
  stacked: StyleSheet.create({
    card: { paddingRight: PADDING + ART_INSET },
  }),
  banner: StyleSheet.create({
    card: { gap: 6, paddingTop: 47, paddingBottom: space.lg },
    header: { alignItems: 'flex-end', justifyContent: 'space-between' },
    lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  }),
  centered: StyleSheet.create({
    card: { justifyContent: 'center', gap: space.sm, paddingVertical: space.lg },
    header: { flexDirection: 'column-reverse', gap: 10 },
    text: { textAlign: 'center' },
    lines: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: space.lg,
    },
  }),
  editorial: StyleSheet.create({
    header: {
      flexDirection: 'row-reverse',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
    },
    identity: { paddingRight: ART_INSET },
    name: { fontSize: 25, letterSpacing: -0.5 },
    lines: { paddingRight: ART_INSET },
  }),
};
