import { runInThisContext } from 'node:vm';

/** The fetch that jest-expo installs never reaches a network. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');
