// On Node 20, `--import tsx` loads TypeScript in the main thread only. This module covers worker threads too.
import { register } from 'tsx/esm/api';

register();
