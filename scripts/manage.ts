import { runManagementCommand } from './environment';

runManagementCommand(process.argv.slice(2));
