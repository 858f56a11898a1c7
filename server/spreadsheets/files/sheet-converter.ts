// The entry of the process that `convert-apart.ts` starts for one conversion.
import {Refusal} from '../../refusal';
import {type Conversion, convert, type Piece} from './conversions';

export type ConverterMessage =
  | {piece: Piece}
  | {refusal: Pick<Refusal, 'status' | 'code' | 'message'>}
  | {isDone: true};

const send = (message: ConverterMessage): Promise<unknown> =>
  new Promise(resolve => process.send?.(message, undefined, {}, resolve));

process.on('message', async (conversion: Conversion) => {
  try {
    for (const piece of await convert(conversion)) {
      await send({piece});
    }
    await send({isDone: true});
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const {status, code, message} = error;
    await send({refusal: {status, code, message}});
  }
});
