import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
// Gives Hermes the TextDecoder that is extended below.
import 'expo';
import {Platform} from 'react-native';
import type {Printing} from '../printing';

// That decoder knows only UTF-8, and fontkit asks for ASCII, which is a part of it.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label === 'ascii' ? 'utf-8' : label, options);
  }
};

export const printing: Printing = {
  readFont: async file =>
    toByteArray(
      await (Platform.OS === 'android'
        ? readFileAssets(`fonts/${file}`, 'base64')
        : readFile(`${MainBundlePath}/${file}`, 'base64')),
    ),
};
