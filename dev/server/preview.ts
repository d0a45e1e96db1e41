import { serveBuiltApps } from './builtApps';

void serveBuiltApps();
