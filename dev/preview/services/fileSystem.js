// Stores real files in the browser's origin private file system.
const uriByFileName = new Map();

async function getDirectory() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('downloads', {create: true});
}

async function getHandle(fileName, options) {
  return (await getDirectory()).getFileHandle(fileName, options);
}

async function readFile(fileName) {
  return (await getHandle(fileName)).getFile();
}

function ignoreMissingFile(error) {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}

async function download({url, fileName, stallTimeoutMs, signal, onProgress}) {
  const stall = new AbortController();
  let stallTimer = null;
  let byteCount = 0;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => stall.abort(), stallTimeoutMs);
  }

  const progressStream = new TransformStream({
    transform(chunk, controller) {
      restartStallTimer();
      byteCount += chunk.byteLength;
      onProgress(byteCount);
      controller.enqueue(chunk);
    },
  });

  try {
    restartStallTimer();
    const response = await fetch(url, {
      cache: 'no-store',
      signal: AbortSignal.any([signal, stall.signal]),
    });
    if (response.ok) {
      const handle = await getHandle(fileName, {create: true});
      await response.body
        .pipeThrough(progressStream)
        .pipeTo(await handle.createWritable());
    }
    return {statusCode: response.status};
  } finally {
    clearTimeout(stallTimer);
  }
}

export default {
  download,

  async createDirectory() {
    await getDirectory();
  },

  listFiles: async () => Array.fromAsync((await getDirectory()).keys()),

  async getUri(fileName) {
    const file = await readFile(fileName).catch(ignoreMissingFile);
    if (file && !uriByFileName.has(fileName)) {
      uriByFileName.set(fileName, URL.createObjectURL(file));
    }
    return file && uriByFileName.get(fileName);
  },

  getByteCount: async (fileName) => (await readFile(fileName)).size,

  async computeSha256(fileName) {
    const content = await (await readFile(fileName)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return Array.from(new Uint8Array(digest), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  moveFile: async (sourceName, targetName) =>
    (await getHandle(sourceName)).move(targetName),

  async removeFile(fileName) {
    URL.revokeObjectURL(uriByFileName.get(fileName));
    uriByFileName.delete(fileName);
    await (await getDirectory()).removeEntry(fileName).catch(ignoreMissingFile);
  },

  async getFreeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
};
