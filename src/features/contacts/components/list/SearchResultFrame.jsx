import { memo, useContext } from 'react';
import { Pressable } from 'react-native';
import { Avatar } from '../../../../components';
import { space, themedStyles, type, useTheme } from '../../../../theme';
import ContactRowFrame from './ContactRowFrame';
import ResultLine from './ResultLine';
import { ResultContext } from './searchContexts';

// The dimensions of a `ContactRowFrame` at the default text size.
export const ROW_HEIGHT = 65;
const AVATAR_SIZE = 47;

/** Lays out the result in `ResultContext`. It doesn't render when only that result changes. */
function SearchResultFrame({ hasSubtitle, isSelected, ...props }) {
  const { fontScale, isLargeText } = useTheme();
  const hasFixedLayout = hasSubtitle && isSelected === undefined && fontScale <= 1;
  if (hasFixedLayout) return <FixedFrame {...props} />;

  const lineCount = isLargeText ? 2 : 1;
  return (
    <ContactRowFrame
      isSelected={isSelected}
      avatar={<ResultAvatar />}
      title={<ResultLine field="title" numberOfLines={lineCount} />}
      subtitle={hasSubtitle && <ResultLine field="subtitle" numberOfLines={lineCount} />}
      {...props}
    />
  );
}

export default memo(SearchResultFrame);

/** Every child has a fixed size, so new text isn't measured and moves nothing. */
function FixedFrame({ isFavorite, onPress, onLongPress }) {
  const styles = useStyles();
  return (
    <Pressable
      testID="contact-row"
      role="button"
      accessibilityHint={isFavorite ? 'Favorite' : undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ResultAvatar style={styles.avatar} />
      <ResultLine field="title" numberOfLines={1} style={[styles.line, styles.title]} />
      <ResultLine field="subtitle" numberOfLines={1} style={[styles.line, styles.subtitle]} />
    </Pressable>
  );
}

function ResultAvatar({ style }) {
  const { id, name, photoUrl } = useContext(ResultContext).contact;
  return <Avatar id={id} name={name} photoUrl={photoUrl} size={AVATAR_SIZE} style={style} />;
}

const useStyles = themedStyles((colors) => ({
  row: { height: ROW_HEIGHT },
  pressed: { backgroundColor: colors.pressed },
  avatar: { position: 'absolute', left: space.gutter, top: (ROW_HEIGHT - AVATAR_SIZE) / 2 },
  line: { position: 'absolute', left: space.gutter + AVATAR_SIZE + space.md, right: space.gutter },
  title: { top: space.md, height: type.rowTitle.lineHeight },
  subtitle: { bottom: space.md, height: type.secondary.lineHeight },
}));
