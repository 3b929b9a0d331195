/** The keys of the English `Source`, with any text. A missing or extra key is a type error. */
export type Translations<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translations<Source[Key]>;
};
