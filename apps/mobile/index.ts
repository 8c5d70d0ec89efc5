import "./src/platform/intl-polyfills";
import "./src/platform/schema-setup";
import "./src/platform/widget-task";
import "expo-router/entry";
