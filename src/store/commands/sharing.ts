import type { AsyncCommand, Command } from '../command';
import { sharingStopped } from '../slices/events';
import { sharingStarted } from '../slices/sharingSlice';
import { tryKeychain } from './keychain';
import { followCalendar } from './usage';

export const startSharing = (): AsyncCommand => async (dispatch) => {
  dispatch(followCalendar());
  dispatch(sharingStarted());
  await dispatch(tryKeychain());
};

export const stopSharing = (): Command => (dispatch) => {
  dispatch(sharingStopped('owner'));
};
