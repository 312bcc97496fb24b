import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { fingerprint } from "@/src/data/text/text";

import type { ThumbnailStore } from "./publisher";
import { THUMBNAIL_SIZES, type ThumbnailShape } from "./thumbnailSizes";

/** Under a pixel to the point, a picture is a blur or an icon, and the face is better without. */
const LEAST_SCALE = 1 / 3;

/** The middle of the picture in this shape, and no larger than it is drawn. */
async function crop(source: File, shape: ThumbnailShape): Promise<File> {
  const wanted = THUMBNAIL_SIZES[shape];
  // A decoded picture can take tens of megabytes, which cannot wait for the garbage collector.
  const held: { release(): void }[] = [];
  const hold = <T extends (typeof held)[number]>(object: T): T => {
    held.push(object);
    return object;
  };
  try {
    const original = hold(await hold(ImageManipulator.manipulate(source.uri)).renderAsync());
    const scale = Math.min(original.width / wanted.width, original.height / wanted.height);
    const width = Math.floor(wanted.width * scale);
    const height = Math.floor(wanted.height * scale);
    if (scale < LEAST_SCALE) throw new Error("The picture is too small to show");
    const originX = Math.floor((original.width - width) / 2);
    const originY = Math.floor((original.height - height) / 2);
    const edit = hold(ImageManipulator.manipulate(original)).crop({
      originX,
      originY,
      width,
      height,
    });
    const small = hold(await (scale > 1 ? edit.resize(wanted) : edit).renderAsync());
    return new File((await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
  } finally {
    for (const object of held) object.release();
  }
}

let downloads = 0;

/** Small local copies, because a widget cannot safely fetch while it is being drawn. */
export const thumbnailStore = (folder: string): ThumbnailStore => ({
  async prepare({ address, shape }, get, signal) {
    if (!folder) return undefined;
    const name = `${fingerprint(address)}-${shape}.jpg`;
    const target = new File(folder, name);
    if (target.exists) return name;
    const { bytes } = await get(address);
    // Two refreshes may be at work on the same picture.
    const download = new File(Paths.cache, `original-${++downloads}-${name}`);
    try {
      download.write(bytes);
      const small = await crop(download, shape);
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
