import { imitateHermesIntl } from './imitateHermesIntl';

imitateHermesIntl(globalThis);
