/** The browser version of adapters/share.js. */
const share = {
  /** Uses the browser's share sheet, or the clipboard where there is none. */
  async shareText({title, message, url}) {
    if (!navigator.share) {
      const text = [message, url].filter(Boolean).join('\n');
      await navigator.clipboard.writeText(text);
      return;
    }
    try {
      await navigator.share({title, text: message, url});
    } catch (error) {
      if (error.name !== 'AbortError') {
        throw error;
      }
    }
  },

  /** Saves the file as a browser download. */
  async shareFile({fileName, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export default share;
