import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { standInServices } from './services';

registerRootComponent(() => <Root services={standInServices} />);
