import {createAction, type Reducer} from '@reduxjs/toolkit';
import {byEntity} from '../../../models/entities';
import type {StoredBook, Tables} from '../../sync/book/stored-book';

/** The server's data. Only sync changes it. */
export interface BookState {
  tables: Tables;
  isComplete: boolean;
}

export const bookChanged = createAction<BookState>('book/changed');

export const bookStateOf = (book: StoredBook): BookState => ({
  tables: book.tables(),
  isComplete: book.isWhole,
});

const initialState: BookState = {
  tables: byEntity(() => new Map()),
  isComplete: false,
};

// A plain reducer: Immer would walk and freeze every record.
export const bookReducer: Reducer<BookState> = (
  state = initialState,
  action,
) => (bookChanged.match(action) ? action.payload : state);
