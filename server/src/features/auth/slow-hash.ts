import { argon2id, hash, verify } from 'argon2';

/** For secrets short enough to guess: passwords and reset codes. */
export function slowHash(secret: string): Promise<string> {
  return hash(secret, { type: argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

/** Takes as long without a stored hash, so that timing does not tell which addresses have an account. */
export async function matchesSlowHash(storedHash: string | undefined, secret: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret);
  await slowHash(secret);
  return false;
}
