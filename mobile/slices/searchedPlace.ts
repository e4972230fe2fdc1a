import type { Place } from "@paddlerack/core/places/place";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The last place searched on the map, which stands in for the device's location. */
export const searchedPlace = createSlice({
  name: "searchedPlace",
  initialState: { place: null as Place | null },
  reducers: { placeSearched: (_state, { payload: place }: PayloadAction<Place>) => ({ place }) },
});

export const { placeSearched } = searchedPlace.actions;
