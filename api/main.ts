import { stopWith } from './settings';
import { start } from './start';

start().catch(stopWith);
