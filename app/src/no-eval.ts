import { z } from 'zod';

// Before any schema is made, or zod tries `eval` and the page's security policy reports it.
z.config({ jitless: true });
