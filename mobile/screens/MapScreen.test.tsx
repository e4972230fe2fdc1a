import type { Court } from "@paddlerack/core/courts/court";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { mapTarget } from "@/hooks/useMapCamera";
import { gatherPins, fromCourt } from "@/lib/mapCourts";
import { viewportOf } from "@/lib/mapGeometry";
import { renderRoutes, server } from "@/testing";
import { MapScreen } from "./MapScreen";

jest.mock("@/constants/config", () => ({
  SERVER_URL: "http://localhost:3000",
  MAPBOX_TOKEN: "pk.test",
}));
jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 44.05, longitude: -121.3 } }),
}));

const court = (name: string, lat: number, status: Court["status"] = "approved"): Court => ({
  id: name,
  name,
  lat,
  lng: -121.3,
  address: "",
  timeZone: "America/Los_Angeles",
  courtCount: 2,
  indoor: false,
  surface: "other",
  status,
  submittedBy: null,
  source: "user",
  osmId: null,
  ratingAvg: 0,
  ratingCount: 0,
  favorite: false,
});

async function openMap(...items: Court[]) {
  mapTarget.set(null);
  server.on("GET /courts", { items, clusters: [] });
  server.on("GET /favorites", { items: [] });
  await renderRoutes({ map: MapScreen }, { url: "/map" });
}

test("a pin on the Mapbox map opens its court", async () => {
  await openMap(court("Larkspur", 44.06));
  fireEvent.press(await screen.findByLabelText("Larkspur pin"));
  expect(await screen.findByText("Route: /courts/Larkspur")).toBeTruthy();
});

test("when the map fails to load, the courts are listed by distance", async () => {
  await openMap(court("Far court", 44.3), court("Near court", 44.06));
  await act(async () => screen.getByTestId("map").props.onMapLoadingError());
  expect(await screen.findByText(/The map isn't available/)).toBeTruthy();
  const listed = await screen.findAllByText(/^(Near|Far) court$/);
  expect(listed.map(({ props }) => props.children)).toEqual(["Near court", "Far court"]);
});

test("an empty area offers Submit court", async () => {
  await openMap();
  fireEvent.press(await screen.findByRole("button", { name: "Submit court" }));
  expect(await screen.findByText(/Route: \/courts\/new/)).toBeTruthy();
});

test("zoomed out, pins add up the server's counts and keep a pending court apart", () => {
  const courts = [court("Listed", 44), court("Mine", 44, "pending")].map(fromCourt);
  const counts = [44, 44.1].map((lat) => ({ lat, lng: -121.3, count: 300 }));
  expect(gatherPins(courts, counts, viewportOf({ lat: 44, lng: -121.3, zoom: 4 }))).toMatchObject([
    { kind: "cluster", count: 600 },
    { kind: "court", court: { name: "Mine" } },
  ]);
});
