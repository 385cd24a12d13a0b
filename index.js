// Metro resolves this name to the file that the APP_SERVICES setting names, or to nothing.
// eslint-disable-next-line import/no-unresolved
import { Panel, services } from 'app-services';
import { registerRootComponent } from 'expo';

import { listenForFixes } from '@/actions/tracking/followGps';
import { chooseServices } from '@/services';

import { App } from './app/App';

chooseServices(services);
listenForFixes();
registerRootComponent(() => <App>{Panel && <Panel />}</App>);
