// The browser build of @mongodb-js/saslprep reads the global Buffer, which a WebView lacks.
import { Buffer } from 'buffer';

if (!('Buffer' in globalThis)) Object.assign(globalThis, { Buffer });
