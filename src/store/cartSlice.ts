// PLACEHOLDER(orders)
import { createSlice } from '@reduxjs/toolkit';

export interface CartState {
  lines: never[];
}

const initialState: CartState = { lines: [] };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {},
  selectors: { selectCartLineCount: state => state.lines.length },
});

export const { selectCartLineCount } = cartSlice.selectors;
