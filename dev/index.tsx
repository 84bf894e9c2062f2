import { Root } from '@/root';
import { registerRootComponent } from 'expo';


import { standInServices } from './services';

registerRootComponent(() => <Root services={standInServices} />);
