import { MAX_PHOTOS } from "@game-meat/contract/captures";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { v4 as uuid } from "uuid";
import { useField } from "../../forms/use-field";
import type { RecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { photoShelf } from "../../platform/photo-shelf";
import { pickPhoto } from "../../platform/pick-photo";
import { Button } from "../../ui/button";
import { Labelled } from "../../ui/labelled";
import { Row, Stack } from "../../ui/layout";
import { toastError } from "../../ui/toast";
import type { CaptureValues } from "../captures/capture-values";
import { Photo } from "./photo";

const text = defineText({
  en: {
    photos: `Photos (up to ${MAX_PHOTOS})`,
    photo: (number: number) => `Photo ${number}`,
    remove: (number: number) => `Remove photo ${number}`,
    take: "Take a photo",
    choose: "Choose a photo",
    failed: "No photo was added. Allow the camera, or choose a JPEG or PNG picture.",
  },
  ja: {
    photos: `写真（${MAX_PHOTOS}枚まで）`,
    photo: (number) => `写真 ${number}`,
    remove: (number) => `写真 ${number} を外す`,
    take: "撮影する",
    choose: "写真を選ぶ",
    failed: "写真を追加できませんでした。カメラを許可するか、JPEG か PNG の画像を選んでください。",
  },
});

export function PhotosField({ form, captureId }: { form: RecordForm<CaptureValues>; captureId?: string }) {
  const t = useText(text);
  const { error, change } = useField({ form, name: "photoIds" });
  const ids = form.values.photoIds;

  async function add(source: "camera" | "library") {
    try {
      const uri = await pickPhoto(source);
      if (!uri) return;
      const id = uuid();
      await photoShelf.keep(id, uri);
      change([...ids, id]);
    } catch {
      toastError(t.failed);
    }
  }

  function remove(id: string) {
    change(ids.filter((kept) => kept !== id));
    void photoShelf.forget(id);
  }

  return (
    <Labelled label={t.photos} optional error={error}>
      <Row wrap gap="sm">
        {ids.map((id, at) => (
          <Stack key={id} gap="none">
            <Photo id={id} captureId={captureId} label={t.photo(at + 1)} />
            <Button kind="quiet" destructive iconOnly icon={X} label={t.remove(at + 1)} onPress={() => remove(id)} />
          </Stack>
        ))}
      </Row>
      {ids.length < MAX_PHOTOS && (
        <Row wrap gap="sm">
          <Button grow kind="outlined" icon={Camera} label={t.take} onPress={() => add("camera")} />
          <Button grow kind="outlined" icon={Images} label={t.choose} onPress={() => add("library")} />
        </Row>
      )}
    </Labelled>
  );
}
