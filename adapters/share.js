import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

/** Opens the system share sheet. Dismissing the sheet resolves normally. */
const share = {
  async shareText({title, message, url}) {
    // Some iOS targets drop the message when the URL is a separate item.
    const text = [message, url].filter(Boolean).join('\n');
    await Share.open({title, message: text, failOnCancel: false});
  },

  async shareFile({fileName, mimeType, text}) {
    // The library's Android FileProvider exposes the cache directory.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

export default share;
