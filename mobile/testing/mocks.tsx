// Stand-ins for native modules and the network. Everything else in a test is the app's own code.
import type { ReactNode, Ref } from "react";
import { Platform } from "react-native";

// Animations jump to their end.
Object.defineProperty(Platform, "isDisableAnimations", { value: true });

jest.mock("socket.io-client", () => ({ io: () => require("./fakeSocket").fakeSocket }));
jest.mock("@react-native-community/netinfo", () => require("./fakeNetwork").fakeNetInfo);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-gesture-handler", () => ({
  GestureHandlerRootView: require("react-native").View,
}));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => "Swipeable");
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@expo/vector-icons/Ionicons", () => "Icon");
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: require("node:crypto").getRandomValues,
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `paddlerack://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
  openSettings: jest.fn(),
}));
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ""),
}));

jest.mock("expo-secure-store", () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

jest.mock("expo-notifications", () => {
  const granted = async () => ({ status: "granted", granted: true, canAskAgain: true });
  const listen = () => ({ remove: jest.fn() });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    PermissionStatus: { GRANTED: "granted", DENIED: "denied", UNDETERMINED: "undetermined" },
    SchedulableTriggerInputTypes: { DATE: "date" },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    scheduleNotificationAsync: jest.fn(async () => "scheduled"),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    addNotificationReceivedListener: jest.fn(listen),
    addNotificationResponseReceivedListener: jest.fn(listen),
    useLastNotificationResponse: jest.fn(() => null),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@rnmapbox/maps", () => {
  const views = [
    "MapView",
    "Camera",
    "MarkerView",
    "PointAnnotation",
    "ShapeSource",
    "CircleLayer",
    "SymbolLayer",
    "LocationPuck",
  ];
  const mapbox = {
    ...Object.fromEntries(views.map((name) => [name, name])),
    StyleURL: { Street: "street", Light: "light", Dark: "dark" },
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
  };
  return { __esModule: true, default: mapbox, ...mapbox };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(40),
  };
});

// The library's own mock never hides a sheet again.
jest.mock("@gorhom/bottom-sheet", () => {
  const { useImperativeHandle, useState } = require("react");
  const { ScrollView, TextInput, View } = require("react-native");
  function BottomSheetModal(props: {
    ref: Ref<unknown>;
    onDismiss: () => void;
    children: ReactNode;
  }) {
    const [shown, setShown] = useState(false);
    useImperativeHandle(props.ref, () => ({
      present: () => setShown(true),
      dismiss() {
        setShown(false);
        props.onDismiss();
      },
    }));
    return shown ? props.children : null;
  }
  return {
    BottomSheetModal,
    BottomSheetModalProvider: View,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
  };
});
