import { Fragment, isValidElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { space, themedStyles, useTheme } from '../theme';
import { useFullBleed } from './Gutter';
import Text from './Text';

/** `title` and `subtitle` are text or elements. Other props, such as `role`, go to the pressable. */
export default function Row({
  leading,
  title,
  subtitle,
  trailing,
  titleTone,
  subtitleTone,
  lines = 1,
  label,
  disabled,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { marginHorizontal, paddingHorizontal } = useFullBleed();
  const { isLargeText } = useTheme();
  const [isPressed, setPressed] = useState(false);
  const press = (onPress || onLongPress) && {
    disabled,
    onPress,
    onLongPress,
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
  };
  const Area = press ? Pressable : View;
  const sideAreaProps = press && { ...press, accessible: false, tabIndex: -1 };
  // `label` must contain all of the main area's visible text, which excludes an avatar's initials.
  const hasLeadingArea = Boolean((label || isLargeText) && leading);
  const paddingLeft = hasLeadingArea ? space.md : paddingHorizontal;
  const maxLines = isLargeText ? lines * 2 : lines;
  // With large text, a `trailing` wider than a switch wraps beneath the title.
  const Body = isLargeText ? View : Fragment;
  const bodyProps = isLargeText && {
    style: [styles.wrappingBody, { paddingLeft, paddingRight: paddingHorizontal }],
  };

  return (
    <View
      style={[
        styles.row,
        { marginHorizontal },
        isPressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {hasLeadingArea && (
        <Area {...sideAreaProps} style={[styles.leading, { paddingLeft: paddingHorizontal }]}>
          {leading}
        </Area>
      )}
      <Body {...bodyProps}>
        <Area
          {...(press && { ...press, role: 'button', 'aria-label': label })}
          {...props}
          style={[
            styles.main,
            isLargeText
              ? styles.wrappingMain
              : { paddingLeft, paddingRight: trailing ? space.sm : paddingHorizontal },
          ]}
        >
          {!hasLeadingArea && leading}
          <View style={styles.words}>
            <Line variant="rowTitle" tone={titleTone} numberOfLines={maxLines} content={title} />
            <Line
              variant="secondary"
              tone={subtitleTone}
              numberOfLines={maxLines}
              content={subtitle}
            />
          </View>
        </Area>
        {/* A sibling of the main area, so that a button here is never nested in the row's own. */}
        {trailing ? (
          <Area
            {...sideAreaProps}
            style={[
              styles.trailing,
              isLargeText ? styles.wrappingTrailing : { paddingRight: paddingHorizontal },
            ]}
          >
            <Line variant="secondary" content={trailing} />
          </Area>
        ) : null}
      </Body>
    </View>
  );
}

function Line({ content, ...props }) {
  if (isValidElement(content)) return content;
  // Without `align`, a right-to-left name would sit at the far end of its row.
  return content ? (
    <Text align="left" {...props}>
      {content}
    </Text>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
  main: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 9,
  },
  leading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 9 },
  words: { flex: 1, gap: 1 },
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrappingBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  wrappingMain: { flexBasis: '70%', paddingVertical: space.xs },
  wrappingTrailing: { maxWidth: '100%', paddingVertical: space.xs },
}));
