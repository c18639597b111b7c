import { registerRootComponent } from 'expo';

import { PhoneApp } from './preview/PhoneApp';
import { Workbench } from './preview/panel/Workbench';

const MIN_WORKBENCH_WIDTH = 860;

// The workbench loads this same page in a phone-sized iframe.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PhoneApp);
