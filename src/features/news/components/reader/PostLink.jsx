import { linkIn } from '@lapel/functions/shared/links';
import { Text as Span } from 'react-native';
import { toast } from '../../../../components';
import { useDevice, useServices } from '../../../../data';
import { useOpenLink } from '../../../../store';
import { themedStyles } from '../../../../theme';

/** `url` has passed `isAllowedLink`: the parser leaves any other link as plain text. */
export default function PostLink({ url, children }) {
  const styles = useStyles();
  const { links } = useDevice();
  const { publicUrl } = useServices().settings;
  const openAppLink = useOpenLink();

  function handlePress() {
    const appLink = linkIn(url, publicUrl);
    if (appLink) openAppLink(appLink);
    else links.open(url).catch(toast.error);
  }

  return (
    <Span role="link" onPress={handlePress} style={styles.link}>
      {children}
    </Span>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
