// expo-file-system over memory. It refuses what the library refuses on a phone.

/** Every file's bytes, and every folder, by address. */
export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  full: false,
  reset() {
    this.files.clear();
    this.folders = new Set(["file:///cache", "file:///documents", "file:///widgets"]);
    this.full = false;
  },
};
disk.reset();

type Part = string | { uri: string };

const join = (parts: Part[]) =>
  parts.map((part) => (typeof part === "string" ? part : part.uri).replace(/\/$/, "")).join("/");
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  write(bytes: Uint8Array) {
    if (!disk.folders.has(parentOf(this.uri))) throw new Error(`No folder for ${this.uri}`);
    if (disk.full) throw new Error("No space left on device");
    disk.files.set(this.uri, bytes);
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  moveSync(target: File) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (target.exists) throw new Error(`${target.uri} already exists`);
    target.write(disk.files.get(this.uri)!);
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory {
  private path: string;
  constructor(...parts: Part[]) {
    this.path = join(parts);
  }
  get uri() {
    return `${this.path}/`;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.path);
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const inside = [...disk.files.keys()].filter((uri) => parentOf(uri) === this.path);
    return inside.map((uri) => new File(uri));
  }
}

export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///documents"),
};
