import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { deviceServices } from '@/services/device';

registerRootComponent(() => <Root services={deviceServices} />);
