import type { en } from './locales/en';

type English = typeof en;

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

type PluralKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : never;

/** Every key of `Source` is required, except plural forms other than `_other`, which vary by language. */
type Translated<Source> = {
  [Key in Exclude<keyof Source, PluralKey<keyof Source>>]: Source[Key] extends string
    ? string
    : Translated<Source[Key]>;
} & { [Key in PluralKey<keyof Source>]?: string };

/** One section of a language, typed against English so that a missing key fails compilation. */
export type Translation<Section extends keyof English> = Translated<English[Section]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
