import { PHOTO_SIDE } from "@game-meat/contract/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

/** A shrunk JPEG's address, or undefined if the person backed out. Throws if the camera is refused or the file is no picture. */
export async function pickPhoto(source: "camera" | "library") {
  if (source === "camera") await requestCameraPermissionsAsync();
  const picked = (await (source === "camera" ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: "images" }))
    .assets?.[0];
  if (!picked) return undefined;

  const picture = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > PHOTO_SIDE)
    picture.resize(picked.width > picked.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  return (await (await picture.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}
