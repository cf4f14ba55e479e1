import { config } from 'zod';

// zod would compile its parsers with eval, which the page's security policy forbids.
config({ jitless: true });
