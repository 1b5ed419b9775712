import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OrderLine, Seller } from '../services/api';
import { signedOut } from './authSlice';

export type CartSeller = Pick<Seller, 'id' | 'name'>;

/** Name and price are the last that the client saw. The server prices the order at checkout. */
export type CartLine = Omit<OrderLine, 'availableStock'>;

export interface CartState {
  /** Null while the cart is empty. */
  seller: CartSeller | null;
  lines: CartLine[];
}

const initialState: CartState = { seller: null, lines: [] };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds or replaces each line by its itemId. The lines of another seller are dropped. */
    cartLinesSet(state, action: PayloadAction<{ seller: CartSeller; lines: CartLine[] }>) {
      const { id, name } = action.payload.seller;
      if (state.seller?.id !== id) {
        state.lines = [];
      }
      state.seller = { id, name };
      for (const line of action.payload.lines) {
        const index = state.lines.findIndex(({ itemId }) => itemId === line.itemId);
        state.lines[index === -1 ? state.lines.length : index] = line;
      }
    },
    cartLineRemoved(state, { payload: itemId }: PayloadAction<string>) {
      const lines = state.lines.filter(line => line.itemId !== itemId);
      return lines.length > 0 ? { ...state, lines } : initialState;
    },
    /** Takes names, prices and prescription flags from the server's lines, and keeps the quantities. */
    cartRepriced(state, { payload: pricedLines }: PayloadAction<OrderLine[]>) {
      for (const { itemId, name, unit, unitPrice, prescriptionOnly } of pricedLines) {
        const line = state.lines.find(candidate => candidate.itemId === itemId);
        if (line) {
          Object.assign(line, { name, unit, unitPrice, prescriptionOnly });
        }
      }
    },
    cartCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCartItemCount: state => state.lines.reduce((sum, line) => sum + line.qty, 0),
    selectCartQuantity: (state, itemId: string) =>
      state.lines.find(line => line.itemId === itemId)?.qty ?? 0,
  },
});

export const { cartLinesSet, cartLineRemoved, cartRepriced, cartCleared } = cartSlice.actions;
export const { selectCartItemCount, selectCartQuantity } = cartSlice.selectors;
