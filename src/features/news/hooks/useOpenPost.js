import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that a post opened from another post has its own entry in the back stack. */
export function useOpenPost() {
  const navigation = useNavigation();
  return ({ orgId, id }) => navigation.dispatch(StackActions.push('Post', { orgId, postId: id }));
}
