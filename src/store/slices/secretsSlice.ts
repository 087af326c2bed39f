import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const IDENTITY_ENTRY = 'identity';
export const GROUP_ENTRY = 'group';

/** The keychain's entries that could be read: the two above, and one for each computer id. */
export const secretsSlice = createSlice({
  name: 'secrets',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    secretChanged(state, { payload }: PayloadAction<{ id: string; secret: string | null }>) {
      if (payload.secret === null) delete state[payload.id];
      else state[payload.id] = payload.secret;
    },
  },
});

export const { secretChanged } = secretsSlice.actions;
