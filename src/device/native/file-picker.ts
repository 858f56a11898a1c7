import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {FileKind, FilePicker} from '../exchange';

const TYPES: Record<FileKind, string[]> = {
  image: [types.images],
  video: [types.video],
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.plainText, types.xlsx, types.xls].flat(),
};

export const filePicker: FilePicker = {
  async pick(kinds, howMany) {
    try {
      const picked = await pick({
        type: kinds.flatMap(kind => TYPES[kind]),
        allowMultiSelection: howMany === 'many',
      });
      return picked.map(file => {
        const name = file.name ?? 'file';
        const type = file.type ?? 'application/octet-stream';
        return {
          name,
          size: file.size ?? undefined,
          part: {uri: file.uri, name, type},
        };
      });
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
