import { argon2id, hash, verify } from 'argon2';

/** For secrets short enough to guess: passwords and reset codes. The salt is random unless one is given. */
export function slowHash(secret: string, salt?: string): Promise<string> {
  return hash(secret, {
    type: argon2id,
    memoryCost: 19 * 1024,
    timeCost: 2,
    parallelism: 1,
    ...(salt && { salt: Buffer.from(salt, 'base64') }),
  });
}

export function saltOf(storedHash: string): string | undefined {
  return storedHash.split('$').at(-2);
}

/** Takes as long without a stored hash, so that timing does not tell which addresses have an account. */
export async function matchesSlowHash(storedHash: string | undefined, secret: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret);
  await slowHash(secret);
  return false;
}
