import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { fingerprint } from "@/src/data/text/text";

import type { ThumbnailStore } from "./publisher";

/** The iOS extension loads each picture whole, within about 30 MB in all. */
const SIDE = 200;

async function crop(source: File): Promise<File> {
  const original = await ImageManipulator.manipulate(source.uri).renderAsync();
  const side = Math.min(original.width, original.height);
  const originX = Math.floor((original.width - side) / 2);
  const originY = Math.floor((original.height - side) / 2);
  const square = await ImageManipulator.manipulate(original)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: SIDE, height: SIDE })
    .renderAsync();
  try {
    return new File((await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
  } finally {
    original.release();
    square.release();
  }
}

/** Small local copies, because a widget cannot safely fetch while it is being drawn. */
export const thumbnailStore = (folder: string): ThumbnailStore => ({
  async prepare(address, get, signal) {
    if (!folder) return undefined;
    const name = `${fingerprint(address)}.jpg`;
    const target = new File(folder, name);
    if (target.exists) return name;
    const download = new File(Paths.cache, `original-${name}`);
    try {
      download.write((await get(address)).bytes);
      const small = await crop(download);
      new Directory(folder).create({ intermediates: true, idempotent: true });
      if (signal.aborted || target.exists) small.delete();
      else small.moveSync(target);
      return name;
    } finally {
      if (download.exists) download.delete();
    }
  },

  keepOnly(names) {
    const directory = folder ? new Directory(folder) : undefined;
    for (const entry of directory?.exists ? directory.list() : []) {
      if (!names.has(entry.name)) entry.delete();
    }
  },
});
