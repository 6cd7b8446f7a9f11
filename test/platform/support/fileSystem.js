// Stands in for expo-file-system. Like it, this throws on a missing file or folder.
import { posix } from "node:path";

export const disk = new Map();
export const folders = new Set();
const Paths = { document: "/documents", cache: "/cache" };

export const resetDisk = () => {
    disk.clear();
    folders.clear();
    Paths.availableDiskSpace = 1e9;
};

class Entry {
    constructor(...parts) {
        this.uri = posix.join(...parts);
    }

    get name() {
        return posix.basename(this.uri);
    }

    get parentDirectory() {
        return new Directory(posix.dirname(this.uri));
    }

    get exists() {
        return disk.has(this.uri) || folders.has(this.uri);
    }

    delete() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        this.list?.().forEach((file) => file.delete());
        disk.delete(this.uri);
        folders.delete(this.uri);
    }
}

class Directory extends Entry {
    create() {
        folders.add(this.uri);
    }

    list() {
        if (!this.exists) throw new Error(`${this.uri} does not exist`);
        const inside = [...disk.keys()].filter((uri) => posix.dirname(uri) === this.uri);
        return inside.map((uri) => new File(uri));
    }
}

class File extends Entry {
    get size() {
        return disk.get(this.uri).length;
    }

    async bytes() {
        return disk.get(this.uri).slice();
    }

    write(bytes) {
        if (!this.parentDirectory.exists) throw new Error("No such folder");
        disk.set(this.uri, bytes.slice(0, Paths.availableDiskSpace));
        if (this.size < bytes.length) throw new Error("No space left");
    }

    async move(target) {
        if (!target.parentDirectory.exists) throw new Error("No such folder");
        disk.set(target.uri, await this.bytes());
        this.delete();
        this.uri = target.uri;
    }
}

export const putFile = (uri, bytes) => {
    folders.add(posix.dirname(uri));
    disk.set(uri, bytes);
};

export const library = { Directory, File, Paths };
