// Stand-ins for the native halves of libraries. Everything above them is the app's real code.
require("react-native-gesture-handler/jestSetup");

// MMKV keeps its values in memory under Jest, but still imports Nitro.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: 4 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

// These libraries' own JavaScript runs, down to the call that would cross to the phone.
const { NativeModules, Platform } = require("react-native");
if (Platform.OS === "ios") {
  jest.spyOn(Platform, "Version", "get").mockReturnValue("18.0");
  NativeModules.NativeVoltra = {
    scheduleWidget: jest.fn(),
    startLiveActivity: jest.fn(),
    endAllLiveActivities: jest.fn(),
  };
  NativeModules.WatchConnectivity = {
    updateApplicationContext: jest.fn(),
    getQueuedUserInfo: async () => ({}),
    dequeueUserInfo() {},
    getIsPaired: async () => true,
    getIsWatchAppInstalled: async () => true,
    addListener() {},
    removeListeners() {},
  };
} else {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [
      { widgetName, widgetId: 1, width: 150, height: 160 },
      { widgetName, widgetId: 2, width: 330, height: 160 },
    ],
    drawWidgetById: jest.fn(),
    requestPinWidget: jest.fn(async () => true),
  };
}

// There is no layout here, so lists are told that they fill a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
