export function LiveUpdates(): null {
  return null;
}
