// Expo compiles only this file; the hook lets it import core's TypeScript too.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { APP_NAME, COMMAND_NAME, LINK_SCHEME } from "../core/src/brand";

const BRAND_COLOR = "#5A67D8";
const appId = process.env.APP_ID ?? `app.${COMMAND_NAME}`;

// Phones hand a server's links to the app only over HTTPS.
const SERVER_URL = process.env.SERVER_URL;
const linkHost = SERVER_URL?.startsWith("https://") ? new URL(SERVER_URL).hostname : undefined;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: COMMAND_NAME,
  scheme: LINK_SCHEME,
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      NSLocalNetworkUsageDescription: `${APP_NAME} connects to your club's server when it runs on this network.`,
    },
  },
  android: {
    package: appId,
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: ["/join/", "/events/"].map((pathPrefix) => ({
              scheme: "https",
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: BRAND_COLOR },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-web-browser",
    ["expo-notifications", { icon: "./assets/splash.png", color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: "#1A1A3E" },
      },
    ],
    "expo-apple-authentication",
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: `${APP_NAME} uses your location to show courts and groups near you.`,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: `${APP_NAME} uses the photo you pick for your profile or your group.`,
        cameraPermission: `${APP_NAME} uses the camera to take a photo for your profile or your group.`,
        microphonePermission: false,
      },
    ],
  ],
  extra: { serverUrl: SERVER_URL, mapboxToken: process.env.MAPBOX_TOKEN },
};

export default config;
