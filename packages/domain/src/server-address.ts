import type { Parsed } from "./wording";

/** The origin of a server's address as typed, or of any link to it. */
export function parseServerAddress(text: string): Parsed<string> {
  const [, scheme = "https://", host] =
    /^(https?:\/\/)?([a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?)([/?#]\S*)?$/.exec(
      text.normalize("NFKC").trim().toLowerCase(),
    ) ?? [];
  return host
    ? { value: scheme + host }
    : {
        problem: {
          en: "Enter an address like gibier.example.jp",
          ja: "gibier.example.jp のような形で入力してください",
        },
      };
}
