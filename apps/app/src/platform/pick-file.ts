import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export async function pickFile(): Promise<{ name: string; bytes: Uint8Array } | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return picked && { name: picked.name, bytes: await new File(picked.uri).bytes() };
}
