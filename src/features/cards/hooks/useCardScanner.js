import { writeCompactVCard } from '@lapel/functions/shared/cards/vCard';
import { refuse } from '@lapel/functions/shared/refusal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { announceMessage, toast } from '../../../components';
import { useDevice, useServices, useUid } from '../../../data';
import { useOpenLink } from '../../../store';
import { parseScannedCode, REJECTION_MESSAGES } from '../services/scannedCode';
import { useCardCapture } from './useCardCapture';
import { useMyCard } from './useMyCard';

const NOTICE_DURATION_MS = 10_000;

export function useCardScanner() {
  const navigation = useNavigation();
  const device = useDevice();
  const uid = useUid();
  const { publicUrl } = useServices().settings;
  const openLink = useOpenLink();
  const capture = useCardCapture();
  const { data: myCard, token } = useMyCard();
  const vCard = useMemo(() => (myCard ? writeCompactVCard(myCard).text : ''), [myCard]);
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function showNotice({ message, action }) {
    device.haptics.error();
    announceMessage(message);
    setNotice({ message, action });
  }

  function buildOpenAction({ link, url }) {
    if (link) return { title: 'Open', onPress: () => openLink(link) };
    if (url) return { title: 'Open', onPress: () => device.links.open(url).catch(toast.error) };
    return undefined;
  }

  async function processText(text, { isPasted = false } = {}) {
    setNotice(null);
    const code = parseScannedCode(text, { publicUrl, ownCard: { uid, token, vCard } });
    if (code.type === 'contact') {
      await capture.saveContact(code);
      device.haptics.success();
    } else if (code.type !== 'lapelCard') {
      showNotice({ message: REJECTION_MESSAGES[code.type], action: buildOpenAction(code) });
    } else if (isPasted || !code.ownerId) {
      // A link is not a meeting, so that screen asks before it sends the user's card.
      navigation.navigate('CardLink', { token: code.token, u: code.ownerId, n: code.name });
    } else {
      await capture.exchangeCards({ ...code, sendsCard: true });
      device.haptics.success();
    }
  }

  async function readPicture() {
    const text = await device.codes.readFromPicture();
    if (text !== null) await processText(text);
  }

  async function readClipboard() {
    const text = await device.clipboard.paste();
    if (!text.trim()) refuse('emptyClipboard', "Nothing to paste. Copy a card's link first.");
    await processText(text, { isPasted: true });
  }

  return {
    notice,
    scan: capture.scan,
    closeScan: capture.closeScan,
    handleCode: (text) => processText(text).catch(showNotice),
    scanPicture: () => readPicture().catch(showNotice),
    pasteLink: () => readClipboard().catch(showNotice),
  };
}
