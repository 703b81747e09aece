import { StyleSheet } from 'react-native';
import { GroupLabel, QueryList, Skeleton } from '../../../../components';
import { space } from '../../../../theme';
import PostCard from './PostCard';

function PostListRow({ item: post, isUnread, compact, searchText }) {
  return (
    <>
      {post.monthHeading ? <GroupLabel style={styles.month}>{post.monthHeading}</GroupLabel> : null}
      <PostCard post={post} isUnread={isUnread(post)} compact={compact} searchText={searchText} />
    </>
  );
}

/** `isUnread` is a predicate on a post. Other props go to the `QueryList`. */
export default function PostList({ isUnread, compact, searchText, ...listProps }) {
  return (
    <QueryList
      padded
      row={PostListRow}
      rowProps={{ isUnread, compact, searchText }}
      skeleton={<Skeleton shape="card" />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.xs, paddingBottom: space.sm },
});
