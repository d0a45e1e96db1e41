import { connectHost } from './host';
import { launch } from './launch';

const { host, doors } = connectHost();
host.on('launched', (facts) => launch(host, facts));
Object.assign(globalThis, doors);
