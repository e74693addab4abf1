import { randomUUID } from 'node:crypto';

interface BlobData {
  blobId: string;
  offset: number;
  size: number;
}

/** React Native's `fetch` receives each body as a blob, which native code holds. */
export function createBlobModules() {
  const blobs = new Map<string, Buffer>();

  function readBlob({ blobId, offset, size }: BlobData): Buffer {
    const bytes = blobs.get(blobId);
    if (!bytes) {
      throw new Error(`Blob "${blobId}" does not exist`);
    }
    return bytes.subarray(offset, offset + size);
  }

  function storeBlob(bytes: Buffer): BlobData {
    const blobId = randomUUID();
    blobs.set(blobId, bytes);
    return { blobId, offset: 0, size: bytes.length };
  }

  const BlobModule = {
    getConstants: () => ({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
    addNetworkingHandler: () => undefined,
    removeWebSocketHandler: () => undefined,
    createFromParts: (parts: { data: string | BlobData }[], blobId: string) => {
      const buffers = parts.map(({ data }) =>
        typeof data === 'string' ? Buffer.from(data) : readBlob(data),
      );
      blobs.set(blobId, Buffer.concat(buffers));
    },
    release: (blobId: string) => blobs.delete(blobId),
  };
  const FileReaderModule = {
    readAsText: (blob: BlobData) => Promise.resolve(readBlob(blob).toString()),
    readAsDataURL: (blob: BlobData) =>
      Promise.resolve(`data:application/octet-stream;base64,${readBlob(blob).toString('base64')}`),
  };
  return { storeBlob, modules: { BlobModule, FileReaderModule } };
}
