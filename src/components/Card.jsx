import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import Divider from './Divider';
import Gutter from './Gutter';
import Touchable from './Touchable';

const PADDING = 14;

const withDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export default function Card({ divided, padded = !divided, style, children, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, style]} {...props}>
      <Gutter width={padded ? PADDING : space.md} padded={padded} style={padded && styles.padded}>
        {divided ? withDividers(children) : children}
      </Gutter>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { paddingVertical: PADDING, gap: space.xs },
}));
