/** The same keys as the English text, so that a missing or stray translation is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
