import { IconButton } from '../../../components';

export default function StarButton({ session, stars }) {
  const isStarred = stars.isStarred(session);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isStarred}
      label={`Star ${session.title}`}
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'accent' : undefined}
      size={21}
      onPress={() => stars.toggleStar(session)}
    />
  );
}
