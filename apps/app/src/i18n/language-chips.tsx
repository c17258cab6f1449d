import { Chips } from "../ui/chips";
import { chooseLanguage, useLanguage } from "./language";

/** Each in its own tongue, so that it can be found from the other. */
export const LANGUAGE_CHOICES = [
  { value: "ja", label: "日本語" },
  { value: "en", label: "English" },
] as const;

export const LanguageChips = () => (
  <Chips label="言語 / Language" choices={LANGUAGE_CHOICES} value={useLanguage()} onChange={chooseLanguage} />
);
