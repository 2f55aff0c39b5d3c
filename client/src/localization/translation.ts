/** The keys of a Korean file. English may add `<key>_one`, the text for a `count` of 1. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [singularKey: `${string}_one`]: string };
