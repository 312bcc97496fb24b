// As much of expo-file-system and expo-image-manipulator as the widgets' thumbnails need.
import { randomUUID } from "node:crypto";

import type { NativeSide } from "../nativeSide";
import { ExpoEmitter } from "./expoEmitter";

const CACHE = "file:///cache/";

function read(files: Map<string, Uint8Array>, uri: string): Uint8Array {
  const bytes = files.get(uri);
  if (!bytes) throw new Error(`There is no file ${uri}`);
  return bytes;
}

export function fileSystem({ device: { files } }: NativeSide): object {
  class FileSystemFile {
    constructor(public uri: string) {}

    validatePath(): void {}

    get exists(): boolean {
      return files.has(this.uri);
    }

    write(bytes: Uint8Array): void {
      files.set(this.uri, bytes);
    }

    delete(): void {
      read(files, this.uri);
      files.delete(this.uri);
    }

    moveSync(target: FileSystemFile): void {
      if (target.exists) throw new Error(`${target.uri} already exists`);
      target.write(read(files, this.uri));
      this.delete();
      this.uri = target.uri;
    }
  }

  class FileSystemDirectory {
    constructor(readonly uri: string) {}

    validatePath(): void {}

    create(): void {}

    get exists(): boolean {
      return [...files.keys()].some((uri) => uri.startsWith(this.uri));
    }

    listAsRecords(): object[] {
      const inside = [...files.keys()].filter((uri) => uri.startsWith(this.uri));
      return inside.map((uri) => ({ uri, isDirectory: false }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    cacheDirectory: CACHE,
    documentDirectory: "file:///documents/",
  };
}

/** Passes a picture's bytes through unchanged. */
export function imageManipulator(native: NativeSide): object {
  const { files } = native.device;

  class Picture extends ExpoEmitter {
    readonly width = 600;
    readonly height = 400;

    constructor(readonly bytes: Uint8Array) {
      super();
    }

    crop = (): this => this;
    resize = (): this => this;
    renderAsync = (): Promise<unknown> => native.answer(this, 20);

    saveAsync(): Promise<unknown> {
      const uri = `${CACHE}${randomUUID()}.jpg`;
      files.set(uri, this.bytes);
      return native.answer({ uri });
    }
  }

  return {
    manipulate: (source: string | Picture) =>
      new Picture(typeof source === "string" ? read(files, source) : source.bytes),
  };
}
