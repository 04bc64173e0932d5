import * as z from 'zod';

// The content security policy forbids compiling code, which zod tries as each schema is declared. So this loads first.
z.config({ jitless: true });
