import type { ComponentType } from 'react';
import { createDataLayer } from '@data/dataLayer';
import type { AppServices } from '@domain/appServices';
import { App } from './App';

/** The data layer starts outside React, because a background launch mounts no component. */
export function createApp(services: AppServices): ComponentType {
  const dataLayer = createDataLayer(services);
  void dataLayer.start();

  return function Draftside() {
    return <App dataLayer={dataLayer} />;
  };
}
