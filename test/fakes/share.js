/** Returns a share service that records what was shared. */
export default function createFakeShare() {
  const share = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(content) {
      share.sharedTexts.push(content);
    },
    async shareFile(file) {
      share.sharedFiles.push(file);
    },
  };
  return share;
}
