import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import {safeFileName, type ShareSheet} from '../exchange';

const FOLDER = `${CachesDirectoryPath}/shared`;

export const shareSheet: ShareSheet = {
  async shareLink({title, message, url}) {
    const {success} = await Share.open({
      title,
      subject: title,
      message,
      url,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  async shareFiles(files) {
    // The receiving app may read a file after the sheet has closed, so each share clears the last one's.
    if (await exists(FOLDER)) {
      await unlink(FOLDER);
    }
    await mkdir(FOLDER);
    const urls: string[] = [];
    for (const {name, bytes} of files) {
      const path = `${FOLDER}/${safeFileName(name)}`;
      await writeFile(path, fromByteArray(bytes), 'base64');
      urls.push(`file://${encodeURI(path)}`);
    }
    // For a list, even of one, Android offers fewer apps and no Print.
    const shared = urls.length === 1 ? {url: urls[0]} : {urls};
    await Share.open({...shared, type: files[0]?.type, failOnCancel: false});
  },
};
