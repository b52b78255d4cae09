import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { loadFonts } from '@/constants/fonts';
import type { Services } from '@/src/services/services';
import { startApp } from '@/src/store/start-app';
import { Root } from './root';

/** Runs the app on the given services. `Companion` is drawn over it, inside its providers. */
export function launch(services: Services, Companion?: ComponentType): void {
  void preventAutoHideAsync();
  const app = startApp(services);
  const fonts = loadFonts();
  registerRootComponent(function Cardfold() {
    return (
      <Root app={app} fonts={fonts}>
        {Companion && <Companion />}
      </Root>
    );
  });
}
