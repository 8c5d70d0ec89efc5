import CRC32 from "crc-32";
import { unzipSync } from "fflate";

import { ImportError } from "../import-error";

export interface SourceFile {
  /** A path, for a file inside an archive. */
  name: string;
  bytes: Uint8Array;
}

export interface ArchiveEntry {
  name: string;
  size: number;
  read(): Uint8Array;
}

const ENTRY_MARK = 0x02014b50;
const END_MARK = 0x06054b50;
const END_LENGTH = 22;

export function isArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 0x09;
}

/** fflate reports neither encryption nor checksums, so they are read from the zip's directory. */
function readSeals(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let end = bytes.length - END_LENGTH;
  while (view.getUint32(end, true) !== END_MARK) end--;

  const seals: { locked: boolean; checksum: number }[] = [];
  let at = view.getUint32(end + 16, true);
  while (at < end && view.getUint32(at, true) === ENTRY_MARK) {
    seals.push({
      locked: (view.getUint16(at + 8, true) & 1) === 1,
      checksum: view.getInt32(at + 16, true),
    });
    at += [28, 30, 32].reduce((length, field) => length + view.getUint16(at + field, true), 46);
  }
  return seals;
}

/** Lists a zip without unpacking anything. */
export function listArchive({ name: archive, bytes }: SourceFile): ArchiveEntry[] {
  function unzip(filter: (entry: { name: string; originalSize: number }) => boolean) {
    try {
      return unzipSync(bytes, { filter });
    } catch {
      throw new ImportError("damaged", archive);
    }
  }

  const listed: { name: string; size: number }[] = [];
  unzip(({ name, originalSize }) => {
    listed.push({ name, size: originalSize });
    return false;
  });
  const seals = readSeals(bytes);

  return listed.map(({ name, size }, index) => ({
    name,
    size,
    read() {
      const seal = seals[index];
      if (seal?.locked) throw new ImportError("password", archive);
      const content = unzip((entry) => entry.name === name)[name];
      if (!content || (seal && CRC32.buf(content) !== seal.checksum)) {
        throw new ImportError("damaged", archive, name);
      }
      return content;
    },
  }));
}
