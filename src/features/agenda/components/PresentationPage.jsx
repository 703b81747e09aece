import { useState } from 'react';
import { EmptyState } from '../../../components';
import { useDevice, useOnline } from '../../../data';

export default function PresentationPage({ url, title, onOpenExternally }) {
  const { WebPage, canShowPage } = useDevice();
  const isOnline = useOnline();
  const [status, setStatus] = useState('loading');

  if (!canShowPage(url)) {
    return (
      <EmptyState
        icon="document-outline"
        title="This file opens in another app"
        action={{ title: 'Open the file', icon: 'open-outline', onPress: onOpenExternally }}
      />
    );
  }
  if (!isOnline && status !== 'loaded') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="This presentation needs a connection"
        hint="The agenda and the speakers still work offline."
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This presentation didn't load"
        hint="Its link may have changed, or its site may be down."
        action={{ title: 'Try again', icon: 'refresh', onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <WebPage
      url={url}
      title={title}
      onLoad={() => setStatus(markLoaded)}
      onError={() => setStatus('failed')}
    />
  );
}

// A web view also fires `onLoad` for the error page of a failed request.
const markLoaded = (status) => (status === 'failed' ? status : 'loaded');
