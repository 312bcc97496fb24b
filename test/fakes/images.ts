// expo-image-manipulator over the fake disk. A picture's bytes are its size, such as "960x540".
import { disk, File, Paths } from "./files";

type Size = { width: number; height: number };

export const pictureBytes = (width: number, height: number) =>
  Uint8Array.from(`${width}x${height}`, (character) => character.charCodeAt(0));

export function pictureSize(uri: string): Size {
  const size = String.fromCharCode(...(disk.files.get(uri) ?? []).slice(0, 20)).match(
    /^(\d+)x(\d+)$/,
  );
  if (!size) throw new Error(`Could not load the image: ${uri}`);
  return { width: Number(size[1]), height: Number(size[2]) };
}

/** The decoded pictures and contexts that hold memory, because nothing has released them. */
export const unreleased = new Set<object>();

function shared<T extends object>(object: T) {
  unreleased.add(object);
  return Object.assign(object, { release: () => void unreleased.delete(object) });
}

let saved = 0;

const imageOf = ({ width, height }: Size) =>
  shared({
    width,
    height,
    async saveAsync() {
      const file = new File(Paths.cache, `manipulated-${++saved}.jpg`);
      file.write(pictureBytes(width, height));
      return { uri: file.uri, width, height };
    },
  });

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate(source: string | Size) {
    let size = () => (typeof source === "string" ? pictureSize(source) : source);
    const context = shared({
      crop({ originX, originY, width, height }: Size & { originX: number; originY: number }) {
        const before = size;
        size = () => {
          const inside = originX + width <= before().width && originY + height <= before().height;
          if (!inside || Math.min(originX, originY, width - 1, height - 1) < 0)
            throw new Error("Invalid crop options");
          return { width, height };
        };
        return context;
      },
      resize(to: Size) {
        const before = size;
        size = () => before() && to;
        return context;
      },
      renderAsync: async () => imageOf(size()),
    });
    return context;
  },
};
