import { photosApi } from "@game-meat/contract/photos";
import { useEffect, useState } from "react";
import { Image, useWindowDimensions } from "react-native";
import { useRead } from "../../api/reads";
import { commonText } from "../../i18n/common-text";
import { useText } from "../../i18n/language";
import { photoShelf } from "../../platform/photo-shelf";
import { serverAddress } from "../../platform/server-address";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { RADIUS, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

/** A thumbnail that opens large. The picture comes from the device while it is a draft's, and from the server after. */
export function Photo({ id, captureId, label }: { id: string; captureId: string | undefined; label: string }) {
  const t = useText(commonText);
  const { stoneTint } = useColors();
  const { height } = useWindowDimensions();
  const [onDevice, setOnDevice] = useState<string>();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  useEffect(() => void photoShelf.uriOf(id).then(setOnDevice), [id]);

  const link = useRead(photosApi.ofCapture, captureId ? { params: { id: captureId } } : null).data?.items.find(
    (photo) => photo.id === id,
  );
  const source = { uri: link ? serverAddress() + link.url : onDevice };
  return (
    <>
      <Touchable filled aria-label={label} onPress={() => setOpen(true)}>
        <Image source={source} style={{ width: 92, height: 92, borderRadius: RADIUS, backgroundColor: stoneTint }} />
      </Touchable>
      {open && (
        <Dialog title={label} onClose={close} actions={<Button kind="outlined" label={t.close} onPress={close} />}>
          <Image aria-label={label} source={source} resizeMode="contain" style={{ height: height * 0.6 }} />
        </Dialog>
      )}
    </>
  );
}
