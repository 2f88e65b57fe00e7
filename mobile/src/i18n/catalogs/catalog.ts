import type { en } from './en';

/** Any string that contains every `{{placeholder}}` of `Message`. */
type TranslatedMessage<Message> = Message extends `${string}{{${infer Name}}}${infer Remainder}`
  ? `${string}{{${Name}}}${string}` & TranslatedMessage<Remainder>
  : string;

type Translated<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string
    ? TranslatedMessage<Messages[Key]>
    : Translated<Messages[Key]>;
};

/** The shape of a translation. A missing key or placeholder is a compile error. */
export type Catalog = Translated<typeof en>;
