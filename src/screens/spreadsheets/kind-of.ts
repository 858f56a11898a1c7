import {type SheetKind, sheetKindSchema} from '../../../models/spreadsheets';

/** In a browser the param comes from the address, where anything can be typed. */
export const kindOf = (params: {kind: string}): SheetKind =>
  sheetKindSchema.catch('products').parse(params.kind);
