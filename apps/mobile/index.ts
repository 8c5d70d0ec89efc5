import "./src/platform/intl-polyfills";
import "./src/platform/schema-setup";
import "expo-router/entry";
