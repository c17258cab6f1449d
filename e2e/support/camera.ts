import { writeFileSync } from "node:fs";
import { chromium, test } from "@playwright/test";
import sharp from "sharp";

const [WIDTH, HEIGHT] = [640, 480];

/** A browser whose camera looks at the given picture. */
export async function browserFilming(picture) {
  const luma = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "white" })
    .flatten({ background: "white" })
    .greyscale()
    .raw()
    .toBuffer();
  const film = test.info().outputPath("camera.y4m");
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(film, Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]));

  const { executablePath, args } = test.info().project.use.launchOptions;
  return chromium.launch({
    executablePath,
    args: [...args, "--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${film}`],
  });
}
