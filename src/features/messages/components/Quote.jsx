import { View } from 'react-native';
import { Text } from '../../../components';
import { useUid } from '../../../data';
import { space, themedStyles } from '../../../theme';
import { formatSenderName } from '../services/conversationList';

const KINDS_WITHOUT_SENDER = ['hidden', 'unresolved'];

export default function Quote({ quote, isOnDark }) {
  const styles = useStyles();
  const uid = useUid();
  const hasSender = !KINDS_WITHOUT_SENDER.includes(quote.kind);
  const hasContent = hasSender && quote.kind !== 'deleted';
  return (
    <View style={[styles.quote, isOnDark && styles.onDark]}>
      {hasSender && (
        <Text
          variant="secondary"
          weight="semiBold"
          tone={isOnDark ? 'onDark' : 'text'}
          numberOfLines={1}
        >
          {formatSenderName(quote, uid)}
        </Text>
      )}
      <Text
        variant="secondary"
        weight={hasContent ? 'regular' : 'italic'}
        tone={isOnDark ? 'onDarkMuted' : 'icon'}
        numberOfLines={2}
      >
        {quote.text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: {
    minHeight: space.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    borderRadius: 6,
    backgroundColor: colors.pressed,
  },
  onDark: { borderLeftColor: colors.brandAccent, backgroundColor: colors.shadow },
}));
