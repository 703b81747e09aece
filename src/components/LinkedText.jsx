import { CLAIMED_PREFIXES, linkIn } from '@lapel/functions/shared/links';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../data';
import { useOpenLink } from '../store';
import Text from './Text';
import { splitByLinks } from './textLinks';
import { toast } from './toast';

/** Body text whose web and email addresses can be tapped. Other props go to `Text`. */
export default function LinkedText({ text, linkTone = 'accent', onLongPress, ...textProps }) {
  const { device, settings } = useServices();
  const openAppLink = useOpenLink();
  const segments = useMemo(() => splitByLinks(text), [text]);

  function openUrl(url) {
    const appPath = linkIn(url, settings.publicUrl);
    const opensInApp = CLAIMED_PREFIXES.some((prefix) => appPath?.startsWith(prefix));
    if (opensInApp) openAppLink(url);
    else device.links.open(url).catch(toast.error);
  }

  function renderSegment(segment, index) {
    if (!segment.url) return segment.text;
    return (
      <Text
        key={index}
        role="link"
        tone={linkTone}
        onPress={() => openUrl(segment.url)}
        onLongPress={onLongPress}
        style={styles.link}
      >
        {segment.text}
      </Text>
    );
  }

  return <Text {...textProps}>{segments.map(renderSegment)}</Text>;
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
