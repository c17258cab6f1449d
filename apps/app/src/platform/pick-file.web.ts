import { getDocumentAsync } from "expo-document-picker";

export async function pickFile() {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
