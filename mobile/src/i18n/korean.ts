/** The shape of an English dictionary in Korean, which has no singular. A missing string does not compile. */
export type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};
