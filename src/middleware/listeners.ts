import {addListener} from '@reduxjs/toolkit';
import type {AppDispatch, RootState, Runtime} from '../../store';

/** Dispatch it to react to actions; dispatching returns the way to stop. */
export const listen = addListener.withTypes<RootState, AppDispatch, Runtime>();
