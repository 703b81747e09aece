import { QueryList } from '../../../../components';
import { themedStyles } from '../../../../theme';

// Pooled rows are off screen, yet render again whenever the items change.
const RECYCLE_POOL_SIZE = 1;

/** The `QueryList` of the contacts and of the search results. */
export default function ContactQueryList(props) {
  const styles = useStyles();
  return (
    <QueryList
      contentContainerStyle={styles.content}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // Over transparent content, each row is composited separately.
  content: { backgroundColor: colors.page },
}));
