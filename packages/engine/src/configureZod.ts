import { z } from 'zod';

// The page's Content-Security-Policy forbids `new Function`, with which zod compiles its schemas.
z.config({ jitless: true });
