import type { Language } from "@game-meat/domain/wording";
import { deviceLanguage } from "../platform/device-language";
import { storage } from "../platform/storage";
import { createStore } from "../store";

const language = createStore<Language>(deviceLanguage() === "ja" ? "ja" : "en");

export const useLanguage = language.use;
export const currentLanguage = language.get;

export function chooseLanguage(chosen: Language) {
  language.set(chosen);
  void storage.write("language", chosen);
}

export const restoreLanguage = async () => language.set((await storage.read<Language>("language")) ?? language.get());

/** A screen's wording. The type checker holds the Japanese to the English, key by key and argument by argument. */
export const defineText = <Text>(text: { en: Text; ja: NoInfer<Text> }) => text;

export const useText = <Text>(text: Record<Language, Text>) => text[useLanguage()];
