import { runExpo } from '../expo';

// Writes the route types that `tsc` checks links against.
void runExpo('.', ['customize', 'tsconfig.json']);
