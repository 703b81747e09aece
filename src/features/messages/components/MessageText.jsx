import { CLAIMED_PREFIXES, linkIn } from '@lapel/functions/shared/links';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Text, toast } from '../../../components';
import { useServices } from '../../../data';
import { useOpenLink } from '../../../store';
import { splitByLinks } from '../services/textLinks';

export default function MessageText({ text, isOnDark, onLongPress }) {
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
        tone={isOnDark ? 'onDark' : 'accent'}
        onPress={() => openUrl(segment.url)}
        onLongPress={onLongPress}
        style={styles.link}
      >
        {segment.text}
      </Text>
    );
  }

  return (
    <Text tone={isOnDark ? 'onDark' : 'text'} style={styles.text}>
      {segments.map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
