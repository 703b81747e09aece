import { configureStore } from '@reduxjs/toolkit';
import { sessionSlice } from './sessionSlice';

export const createStore = () => configureStore({ reducer: { session: sessionSlice.reducer } });
