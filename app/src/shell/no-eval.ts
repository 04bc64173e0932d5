import * as z from 'zod';

// A browser's content security policy forbids compiling code, which zod tries as each schema is declared.
z.config({ jitless: true });
