import { View } from 'react-native';
import { FallbackScreen, Screen, Text, toast } from '../../../components';
import { useDevice } from '../../../data';
import PresentationPage from '../components/PresentationPage';
import { useAgendaSession } from '../hooks/useAgenda';

const NO_PRESENTATION = {
  icon: 'easel-outline',
  title: 'No presentation yet',
  hint: "It will be here once it's shared with attendees.",
};

const getHost = (httpsUrl) => httpsUrl.replace('https://', '').split(/[/?#]/)[0];

/** The URL comes from the session record, so a crafted deep link can't open an arbitrary page. */
export default function PresentationScreen({ route }) {
  const query = useAgendaSession(route.params);
  const { links } = useDevice();
  const { title, presentationUrl: url } = query.data?.session ?? {};

  if (!url) {
    return (
      <FallbackScreen
        title="Presentation"
        query={query.data ? { data: null } : query}
        empty={NO_PRESENTATION}
      />
    );
  }

  const openExternally = () => links.open(url).catch(toast.error);
  return (
    <Screen
      header={
        <View>
          <Text role="heading" variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {getHost(url)}
          </Text>
        </View>
      }
      actions={[{ icon: 'open-outline', label: 'Open in your browser', onPress: openExternally }]}
    >
      <PresentationPage key={url} url={url} title={title} onOpenExternally={openExternally} />
    </Screen>
  );
}
