/** The keys of an English namespace with any text, so that a missing or surplus key is a type error. */
export type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
