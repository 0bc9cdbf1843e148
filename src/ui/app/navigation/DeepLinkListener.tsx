import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { hasAppScheme } from '@ui/shared/navigation/deepLink';
import { useOpenLink } from '@ui/shared/navigation/useOpenLink';

/** Opens links from other apps and from notification taps, including the one that launched the app. */
export function DeepLinkListener() {
  const { pushService, crashReporter } = useDataLayer().services;
  const openLink = useOpenLink();
  const handleUrl = useEffectEvent((url: string | null | undefined) => {
    if (url && hasAppScheme(url)) {
      openLink(url);
    }
  });

  useEffect(() => {
    Promise.all([pushService.getInitialLink(), Linking.getInitialURL()])
      .then(([notificationLink, launchUrl]) => handleUrl(notificationLink ?? launchUrl))
      .catch((error: unknown) => crashReporter.recordError(error));

    const urlSubscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    const unsubscribeFromPush = pushService.onMessage(event => {
      if (event.type === 'opened') {
        handleUrl(event.link);
      }
    });
    return () => {
      urlSubscription.remove();
      unsubscribeFromPush();
    };
  }, [crashReporter, pushService]);

  return null;
}
